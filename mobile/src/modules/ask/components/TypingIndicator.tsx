import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { HStack } from '../../../components/ui';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

const PULSE_DURATION_MS = 500;
const DOT_DELAYS_MS = [0, 160, 320];
const MIN_OPACITY = 0.3;

/** Reanimated stops the pulse when the system asks for reduced motion. */
function Dot({ delayMs }: { delayMs: number }) {
  const colors = useColors();
  const opacity = useSharedValue(MIN_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, { backgroundColor: colors.primary }, animatedStyle]} />;
}

export function TypingIndicator() {
  const { t } = useTranslation('ask');
  return (
    <HStack accessible role="progressbar" aria-label={t('thread.typing')} gap="xs">
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, marginVertical: spacing.xs, borderRadius: radii.round },
});
