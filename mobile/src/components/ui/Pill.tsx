import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Text } from './Text';

/** A short status. */
export function Pill({ label, tone }: { label: string; tone: Tone }) {
  const colors = useColors();
  const { foreground, fill } = toneColors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});
