import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
  /** Omit it when adjacent text names the activity, which hides the spinner from screen readers. */
  accessibilityLabel?: string;
}

export function Spinner({ size, color = 'primary', accessibilityLabel }: SpinnerProps) {
  const colors = useColors();
  return (
    <ActivityIndicator
      size={size}
      color={colors[color]}
      accessibilityLabel={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
    />
  );
}
