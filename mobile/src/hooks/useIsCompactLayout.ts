import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH_LIMIT = 350;

/** True on a narrow phone or at a large font scale, where side-by-side content must stack. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH_LIMIT;
}
