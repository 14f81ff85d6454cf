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

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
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
        style={[styles.overlay, { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.xl }]}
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
