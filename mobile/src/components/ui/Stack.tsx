import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

/** A column of children. */
export function VStack({ gap, align, justify, flex, style, ...viewProps }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...viewProps} />;
}

/** A row of vertically centred children. */
export function HStack({ canWrap = false, style, ...stackProps }: StackProps & { canWrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' };
  return <VStack align="center" style={[layout, style]} {...stackProps} />;
}
