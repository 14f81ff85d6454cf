import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 120;
const COMPACT_ICON_SIZE = 28;

interface TileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  caption?: string;
  onPress?: () => void;
}

/** One figure with its label. Place tiles in a TileGrid. */
export function Tile({ icon, tone, label, value, caption, onPress }: TileProps) {
  const isCompact = useIsCompactLayout();
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { minWidth: MIN_TILE_WIDTH * fontScale }];

  const card = (
    <Card style={[styles.card, !isCompact && styles.horizontalCard]}>
      {!isCompact && <IconTile name={icon} tone={tone} />}
      <View style={styles.text}>
        <HStack style={isCompact && styles.compactHeading}>
          {isCompact && <IconTile name={icon} tone={tone} size={COMPACT_ICON_SIZE} isRound />}
          <Text variant="captionStrong" color="textMuted">
            {label}
          </Text>
        </HStack>
        <Text variant="value">{value}</Text>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </View>
    </Card>
  );
  if (!onPress) return <View style={cellStyle}>{card}</View>;

  const accessibilityLabel = [label, value, caption].filter(Boolean).join(', ');
  return (
    <Touchable role="button" aria-label={accessibilityLabel} onPress={() => onPress()} style={cellStyle}>
      {card}
    </Touchable>
  );
}

/** Two columns, or one at a large font scale. */
export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <HStack gap="md" align="stretch" canWrap>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs, gap: spacing.sm },
  horizontalCard: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  compactHeading: { gap: 6, marginBottom: spacing.xs },
  text: { flexShrink: 1 },
});
