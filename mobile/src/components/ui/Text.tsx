import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { typography, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
