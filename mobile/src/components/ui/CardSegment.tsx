import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a RowGroup, for a list that recycles its rows separately. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const colors = useColors();
  const borderColor = colors.divider;
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast ? styles.last : styles.overlapping,
        { backgroundColor: colors.card, borderColor },
      ]}
    >
      <View style={[!isLast && styles.divided, { borderColor }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // FlashList tolerates an error of one pixel in a row's height, which would leave a gap or hide the divider.
  overlapping: { marginBottom: -1, paddingBottom: 2 },
  divided: { borderBottomWidth: 1 },
});
