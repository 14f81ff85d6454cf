import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { fixedColors } from '../../../constants/theme';

const PIN_X_COORDINATES = [80, 91, 102, 113, 124, 135, 146, 157];

/** An OBD-II reader seen from its 16-pin plug, between radio waves. For use on a gradient. */
export function ReaderDrawing() {
  return (
    <View aria-hidden>
      <Svg width="100%" height={124} viewBox="0 0 240 110">
        <G fill="none" stroke={fixedColors.onGradientAccent} strokeWidth={4} strokeLinecap="round">
          <Path d="M40 40a26 26 0 0 0 0 30M200 40a26 26 0 0 1 0 30" />
          <Path d="M27 30a44 44 0 0 0 0 50M213 30a44 44 0 0 1 0 50" opacity={0.55} />
          <Path d="M14 20a62 62 0 0 0 0 70M226 20a62 62 0 0 1 0 70" opacity={0.25} />
        </G>
        <Rect x={54} y={13} width={132} height={92} rx={18} fill={fixedColors.navy} />
        <Rect x={54} y={6} width={132} height={92} rx={18} fill={fixedColors.accent} />
        <Circle cx={74} cy={23} r={4} fill={fixedColors.plate} />
        <Circle cx={87} cy={23} r={4} fill={fixedColors.onGradient} />
        <Rect x={136} y={20} width={34} height={6} rx={3} fill={fixedColors.onGradientAccent} />
        <Path
          d="M68 40H172L164 84H76Z"
          fill={fixedColors.plateText}
          stroke={fixedColors.onGradientAccent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Rect x={84} y={60} width={72} height={4} rx={2} fill={fixedColors.navy} />
        {PIN_X_COORDINATES.map((x) => (
          <Path key={x} d={`M${x} 48h3v8h-3zM${x} 68h3v8h-3z`} fill={fixedColors.plate} />
        ))}
      </Svg>
    </View>
  );
}
