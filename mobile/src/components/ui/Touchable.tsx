import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_OPACITY = 0.6;

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every custom control: requires a role and a label, and dims while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...pressableProps}
    />
  );
}
