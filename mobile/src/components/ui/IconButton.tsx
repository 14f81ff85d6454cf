import { StyleSheet } from 'react-native';

import { radii, sizes, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'page' | 'header' | 'headerMain';

const APPEARANCES: Record<IconButtonVariant, { foreground: ColorName; fill?: ColorName; radius: number }> = {
  plain: { foreground: 'textSecondary', radius: radii.round },
  tinted: { foreground: 'primary', fill: 'tint', radius: radii.control },
  page: { foreground: 'primary', fill: 'card', radius: radii.control },
  header: { foreground: 'onGradient', radius: radii.round },
  headerMain: { foreground: 'accent', fill: 'onGradient', radius: radii.round },
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
}

export function IconButton({ icon, accessibilityLabel, onPress, variant = 'plain' }: IconButtonProps) {
  const colors = useColors();
  const { foreground, fill, radius } = APPEARANCES[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { borderRadius: radius, backgroundColor: fill && colors[fill] }]}
    >
      <Icon name={icon} size={variant === 'tinted' ? 20 : 24} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
