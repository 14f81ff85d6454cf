import { Button as BaseButton } from '@rneui/themed';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradients, radii, shadows, sizes, spacing, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

type ButtonVariant =
  'primary' | 'secondary' | 'inverse' | 'emergency' | 'destructive' | 'text' | 'destructiveText';

interface ButtonAppearance {
  foreground: ColorName;
  fill?: ColorName;
  gradient?: keyof typeof gradients;
}

const APPEARANCES: Record<ButtonVariant, ButtonAppearance> = {
  primary: { foreground: 'onGradient', gradient: 'brand' },
  secondary: { foreground: 'primary', fill: 'tint' },
  inverse: { foreground: 'navy', fill: 'onGradient' },
  emergency: { foreground: 'emergency', fill: 'onGradient' },
  destructive: { foreground: 'onGradient', gradient: 'emergency' },
  text: { foreground: 'primary' },
  destructiveText: { foreground: 'error' },
};

/** Keeps the label legible, because it can state why the button is disabled. */
function getDisabledAppearance({ fill, gradient }: ButtonAppearance): ButtonAppearance {
  return { foreground: 'textSecondary', fill: fill || gradient ? 'divider' : undefined };
}

/** What a component needs to draw a button on its caller's behalf. */
export interface Action {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, when the label alone is ambiguous. */
  accessibilityLabel?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', size = 'regular', icon, isLoading, isDisabled } = props;
  const colors = useColors();
  const appearance = APPEARANCES[variant];
  const { foreground, fill, gradient } = isDisabled ? getDisabledAppearance(appearance) : appearance;
  const surface = { backgroundColor: fill ? colors[fill] : 'transparent' };
  const isRegular = size === 'regular';

  return (
    <BaseButton
      type="clear"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      radius={radii.control}
      containerStyle={variant === 'primary' && isRegular && !isDisabled && styles.raised}
      buttonStyle={[
        styles.button,
        surface,
        { minHeight: isRegular ? sizes.control : sizes.touchTarget },
        variant === 'secondary' &&
          isRegular &&
          !isDisabled && { borderWidth: 1, borderColor: colors.primary },
      ]}
      disabledStyle={surface}
    >
      {gradient && <LinearGradient {...gradients[gradient]} style={StyleSheet.absoluteFill} />}
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={18} />}
      <Text variant="label" color={foreground} align="center" style={isRegular && styles.regularLabel}>
        {label}
      </Text>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  regularLabel: { fontSize: 16, lineHeight: 22 },
  raised: { boxShadow: shadows.mainButton },
});
