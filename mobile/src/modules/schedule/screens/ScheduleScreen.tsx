import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Header,
  IntroductionCard,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
} from '../../../components/ui';
import { UploadsNotice } from '../../uploads/components/UploadsNotice';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { AddScheduleItemRows } from '../components/AddScheduleItemRows';
import { ScheduleItemCard } from '../components/ScheduleItemCard';
import { useSchedule } from '../hooks/useSchedule';

function EmptyScheduleCard() {
  const { t } = useTranslation('schedule');
  return <IntroductionCard icon="alarm-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
}

export function ScheduleScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation('schedule');
  const vehicle = useVehicle(vehicleId);
  const scheduleQuery = useSchedule(vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;

  const items = scheduleQuery.data;
  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent onRefresh={scheduleQuery.refetch}>
        {items ? (
          <>
            <OfflineNotice error={scheduleQuery.error} />
            <UploadsNotice entityId={vehicleId} />
            {items.length === 0 && <EmptyScheduleCard />}
            {items.map((item) => (
              <ScheduleItemCard key={item.task} vehicleId={vehicleId} item={item} />
            ))}
            <AddScheduleItemRows vehicle={vehicle} items={items} />
          </>
        ) : (
          <QueryState query={scheduleQuery} />
        )}
      </ScrollContent>
    </Screen>
  );
}
