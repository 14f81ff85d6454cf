import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

/** The distance kept between a focused field and the keyboard: room for its error and an ActionBar. */
const KEYBOARD_OFFSET = 130;

/** The root of a screen: a header, then ScrollContent or a list, then an optional ActionBar. */
export function Screen({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.screen, { backgroundColor: colors.background }]}>{children}</View>;
}

/** The gutter of a screen's scrolling content, clear of the home bar. For a VirtualList's content. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg };
}

interface ScrollContentProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Scrolls with the content and is drawn edge to edge. */
  hero?: ReactNode;
  children: ReactNode;
}

/** Scrolling content that spaces its children as cards and keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, hero, children }: ScrollContentProps) {
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.scrollContainer}
    >
      {hero}
      <View style={[styles.content, contentPadding]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

interface ActionBarProps {
  /** False lets the keyboard cover the bar, which leaves room for the results of a search. */
  followsKeyboard?: boolean;
  children: ReactNode;
}

/** Holds the main action at the bottom of a pushed screen, above the keyboard when it is open. */
export function ActionBar({ followsKeyboard = true, children }: ActionBarProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={followsKeyboard} offset={{ opened: insets.bottom }}>
      <View
        style={[
          styles.actionBar,
          {
            paddingBottom: insets.bottom + spacing.md,
            backgroundColor: colors.card,
            borderColor: colors.divider,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  actionBar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
