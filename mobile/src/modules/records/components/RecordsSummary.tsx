import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Button, IntroductionCard, TileGrid } from '../../../components/ui';
import { RecentCostsCard } from '../../costs/components/RecentCostsCard';
import { EconomyTile } from '../../fuel/components/EconomyTile';
import { NextServiceTile } from '../../schedule/components/NextServiceTile';

function NoRecordsCard({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  return (
    <IntroductionCard
      icon="albums-outline"
      title={t('timeline.emptyTitle')}
      message={t('timeline.emptyMessage')}
    >
      <Button
        variant="inverse"
        size="small"
        icon="download-outline"
        label={t('transfer.import')}
        onPress={() => navigation.navigate('ImportRecords', { vehicleId })}
      />
    </IntroductionCard>
  );
}

/** The links to Costs, Economy and the schedule, each with its main figure. */
export function RecordsSummary({ vehicle, isEmpty }: { vehicle: Vehicle; isEmpty: boolean }) {
  return (
    <>
      {isEmpty ? <NoRecordsCard vehicleId={vehicle.id} /> : <RecentCostsCard vehicleId={vehicle.id} />}
      <TileGrid>
        <EconomyTile vehicle={vehicle} />
        <NextServiceTile vehicle={vehicle} />
      </TileGrid>
    </>
  );
}
