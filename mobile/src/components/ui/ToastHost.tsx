import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, spacing } from '../../constants/theme';
import { hideToast, useToastStore } from '../../store/toastStore';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATIONS_MS = { success: 2_500, error: 6_000 };
/** Clears the header, which in Help Now holds the 999 button. */
const TOAST_TOP_OFFSET = 76;

/** Draws the toast of `showToast` below the header, clear of the keyboard. Touches pass through it. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={[styles.container, { top: insets.top + TOAST_TOP_OFFSET }]}
    >
      <Card role="status" style={styles.toast}>
        <Icon
          name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          size={22}
          color={toast.tone}
        />
        <Text variant="label">{toast.message}</Text>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    boxShadow: shadows.overlay,
  },
});
