import { StyleSheet, View } from 'react-native';

import { radii, toneColors, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

/** Decorative: show the figure beside it as text. `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ fraction, tone = 'info' }: { fraction: number; tone?: Tone }) {
  const colors = useColors();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View
        style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[toneColors[tone].bar] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radii.round },
});
