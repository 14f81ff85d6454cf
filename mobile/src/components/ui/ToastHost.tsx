import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { hideToast, useToastStore } from '../../store/toastStore';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATIONS_MS = { success: 2_500, error: 6_000 };
/** Clears the tab bar or an action bar. The top of the screen is left to Help Now's 999 button. */
const TOAST_BOTTOM_OFFSET = 88;

/** Draws the toast of `showToast` near the bottom, above the keyboard. Touches pass through it. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const colors = useColors();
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
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeInDown.duration(200)}>
        <Card role="status" style={[styles.toast, { borderColor: colors[toast.tone] }]}>
          <Icon
            name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
            size={22}
            color={toast.tone}
          />
          <Text variant="label">{toast.message}</Text>
        </Card>
      </Animated.View>
    </KeyboardStickyView>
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
