import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@tickover/contracts/common';
import { isPossiblyMotExempt, type VehicleDetail } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, DividedList, Row } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { MotTestRow } from './MotTestRow';
import { RecurringAdvisories } from './RecurringAdvisories';

const VISIBLE_TEST_COUNT = 3;

function NoTestsRow({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'mot' });
  const today = useToday();

  if (vehicle.motDue !== null && vehicle.motDueSource !== 'certificate') {
    const key = vehicle.motDueSource === 'firstTestEstimate' ? 'firstDueEstimate' : 'firstDue';
    return (
      <Row
        icon="calendar-outline"
        title={t('noneYet')}
        subtitle={t(key, { date: formatDate(vehicle.motDue) })}
      />
    );
  }
  const hint = isPossiblyMotExempt(vehicle, today) ? t('possiblyExemptHint') : t('noneHeldHint');
  return <Row icon="help-outline" tone="neutral" title={t('noneHeld')} subtitle={hint} />;
}

export function MotSummaryCard({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'mot' });
  const navigation = useNavigation();
  const { motTests } = vehicle;
  const hasTests = motTests.length > 0;
  const seeAllAction = {
    label: motTests.length > VISIBLE_TEST_COUNT ? t('seeAll', { count: motTests.length }) : t('seeDetails'),
    onPress: () => navigation.navigate('MotHistory', { vehicleId: vehicle.id }),
  };

  return (
    <Card>
      <CardHeader
        icon="document-text-outline"
        title={t('title')}
        action={hasTests ? seeAllAction : undefined}
      />
      <DividedList>
        {!hasTests && <NoTestsRow vehicle={vehicle} />}
        {motTests.slice(0, VISIBLE_TEST_COUNT).map((motTest) => (
          <MotTestRow key={motTest.id} motTest={motTest} />
        ))}
      </DividedList>
      <RecurringAdvisories motTests={motTests} />
    </Card>
  );
}

/** Drawn offline for a vehicle whose MOT tests have never been fetched. */
export function OfflineMotSummaryCard() {
  const { t } = useTranslation('vehicles', { keyPrefix: 'mot' });
  return (
    <Card>
      <CardHeader icon="document-text-outline" title={t('title')} />
      <DividedList>
        <Row
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('notCached')}
          subtitle={t('notCachedHint')}
        />
      </DividedList>
    </Card>
  );
}
