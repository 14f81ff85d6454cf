import { formatMiles } from '@tickover/contracts/common';
import type { ListingSummary } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardHeader, HStack, IconTile, Text, VStack, type IconName } from '../../../components/ui';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { getFuelIcon } from '../services/describeListing';

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string | null }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <HStack accessible gap="sm" style={styles.fact}>
      {!isCompact && <IconTile name={icon} size={36} />}
      <VStack flex={1}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="label">{value || t('notRecorded')}</Text>
      </VStack>
    </HStack>
  );
}

interface ListingFactsCardProps {
  listing: ListingSummary;
  engineCapacityCc?: number | null;
}

export function ListingFactsCard({ listing, engineCapacityCc }: ListingFactsCardProps) {
  const { t } = useTranslation(['market', 'vehicles']);
  const fuel = t(`vehicles:fuelTypes.${listing.fuelType}`);
  const engine = engineCapacityCc
    ? t('listing.engineSize', { litres: (engineCapacityCc / 1_000).toFixed(1), fuel })
    : fuel;

  return (
    <Card>
      <CardHeader icon="list-outline" title={t('listing.facts')} />
      <HStack gap="md" canWrap>
        <Fact icon="speedometer-outline" label={t('listing.mileage')} value={formatMiles(listing.mileage)} />
        <Fact icon="calendar-outline" label={t('listing.year')} value={String(listing.year)} />
        <Fact icon={getFuelIcon(listing)} label={t('listing.engine')} value={engine} />
        <Fact
          icon="settings-outline"
          label={t('listing.gearbox')}
          value={t(`gearboxes.${listing.gearbox}`)}
        />
        <Fact
          icon="car-outline"
          label={t('listing.body')}
          value={listing.bodyStyle && t(`vehicles:bodyStyles.${listing.bodyStyle}`)}
        />
        <Fact icon="color-palette-outline" label={t('listing.colour')} value={listing.colour} />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexBasis: '40%' } });
