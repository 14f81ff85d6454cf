import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { toneColors, type Tone } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

const WIDTH = 116;
const HEIGHT = 92;
const RADIUS = 52;
/** An arc of 240° about (58, 58), open at the bottom. */
const ARC = {
  d: `M 13 84 A ${RADIUS} ${RADIUS} 0 1 1 103 84`,
  fill: 'none',
  strokeWidth: 10,
  strokeLinecap: 'round',
} as const;
const ARC_LENGTH = 2 * Math.PI * RADIUS * (240 / 360);

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Decorative: `children` show the figure. `fraction` is from 0 to 1. */
export function Dial({ fraction, tone, children }: { fraction: number; tone: Tone; children: ReactNode }) {
  const colors = useColors();
  const easedFraction = useSharedValue(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - easedFraction.get()),
  }));

  useEffect(() => easedFraction.set(withTiming(fraction)), [easedFraction, fraction]);

  return (
    <View>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path {...ARC} stroke={colors.divider} />
        <AnimatedPath
          {...ARC}
          stroke={colors[toneColors[tone].bar]}
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={animatedProps}
        />
      </Svg>
      <View style={styles.figure}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { position: 'absolute', right: 0, bottom: 6, left: 0, alignItems: 'center' },
});
