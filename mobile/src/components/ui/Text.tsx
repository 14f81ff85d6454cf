import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { MAX_FONT_SCALE, typography, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

const NO_BREAK_SPACE = '\u00A0';
/** A day and month (`28 Jan`), a registration (`AB18 CDE`) or a unit (`64 kWh`, `a year`). */
const UNBREAKABLE_PATTERN = /\b(?:\d{1,2} [A-Z][a-z]{2}|[A-Z]{2}\d{2} [A-Z]{3}|\d+ kWh?|a year|a month)\b/g;

function insertNoBreakSpaces(text: string): string {
  return text.replace(UNBREAKABLE_PATTERN, (match) => match.replace(' ', NO_BREAK_SPACE));
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, children, ...textProps }: TextProps) {
  const colors = useColors();
  // Selectable text keeps ordinary spaces, because it is pasted into other apps' forms.
  const content =
    typeof children === 'string' && !textProps.selectable ? insertNoBreakSpaces(children) : children;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    >
      {content}
    </NativeText>
  );
}
