import { useTheme } from '@rneui/themed';

import type { ColorName } from '../constants/theme';

export function useColors(): Record<ColorName, string> {
  return useTheme().theme.colors;
}
