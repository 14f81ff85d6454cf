import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { StyleSheet, View } from 'react-native';

import { radii, toneColors, type ColorName, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** An icon in a tinted square or circle. */
export function IconTile({ name, tone = 'info', size = 40, isRound = false }: IconTileProps) {
  const colors = useColors();
  const { foreground, fill } = toneColors[tone];
  const borderRadius = isRound ? radii.round : radii.control;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: colors[fill] }]}>
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
