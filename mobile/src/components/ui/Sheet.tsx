import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The gutter of a sheet's scrolling content, clear of the home bar. */
export function useSheetPadding() {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg };
}

/** A bottom sheet whose child does its own scrolling. The child is mounted only while the sheet is visible. */
export function SheetFrame({ isVisible, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={SlideInDown}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.card }]}
        >
          <HStack justify="space-between" style={styles.header}>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <IconButton icon="close" accessibilityLabel={t('actions.close')} onPress={onClose} />
          </HStack>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A bottom sheet that scrolls its children. */
export function Sheet({ children, ...frameProps }: SheetProps) {
  const sheetPadding = useSheetPadding();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, sheetPadding]}>
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  content: { gap: spacing.md, paddingTop: spacing.xs },
});
