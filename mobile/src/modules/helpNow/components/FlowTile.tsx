import { formatTime, type IncidentKind } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, IconTile, Text, Touchable, VStack } from '../../../components/ui';
import { useColors } from '../../../hooks/useColors';
import { useIncidentFlow } from '../hooks/useIncidentFlow';
import { KIND_ICONS } from '../services/describeIncident';

const MIN_TILE_WIDTH = 130;

/** Starts or resumes a flow. Place it in a TileGrid. */
export function FlowTile({ kind }: { kind: IncidentKind }) {
  const { t } = useTranslation('helpNow');
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { activeIncident, openFlow } = useIncidentFlow(kind);
  const title = t(`kinds.${kind}`);
  const hint = activeIncident
    ? t('home.inProgress', { time: formatTime(activeIncident.startedAt) })
    : t(`home.hints.${kind}`);

  return (
    <Touchable
      role="button"
      aria-label={`${title}, ${hint}`}
      onPress={openFlow}
      style={[styles.cell, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <Card style={[styles.card, activeIncident && { borderColor: colors.warningBar }]}>
        <IconTile name={KIND_ICONS[kind]} tone={activeIncident ? 'warning' : 'info'} size={52} />
        <VStack gap="xs">
          <Text variant="cardTitle">{title}</Text>
          <Text color={activeIncident ? 'warning' : 'textSecondary'}>{hint}</Text>
        </VStack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1 },
});
