import { useTranslation } from 'react-i18next';

import {
  Card,
  CardHeader,
  NumberPlate,
  Pill,
  Row,
  RowGroup,
  TrendChart,
  VehicleDrawing,
  VStack,
} from '../../../components/ui';
import { formatThousands } from '../../../utils/formatThousands';

const EXAMPLE_READINGS = [
  { label: "'22", value: 21_000 },
  { label: "'23", value: 29_500 },
  { label: "'24", value: 36_000 },
  { label: "'25", value: 45_000 },
  { label: "'26", value: 52_000 },
];

export function LookupPicture() {
  return (
    <VStack gap="lg" align="center">
      <VehicleDrawing vehicle={{ bodyStyle: 'hatchback', colour: 'red' }} width={360} />
      <NumberPlate registration="MY27CAR" isLarge />
    </VStack>
  );
}

export function RemindersPicture() {
  const { t } = useTranslation('auth', { keyPrefix: 'introduction' });
  return (
    <VStack gap="md">
      <RowGroup>
        <Row icon="construct-outline" title={t('exampleMotTitle')} subtitle={t('exampleMotMessage')} />
      </RowGroup>
      <RowGroup>
        <Row
          icon="notifications-outline"
          tone="warning"
          title={t('exampleTaxTitle')}
          subtitle={t('exampleTaxMessage')}
        />
      </RowGroup>
    </VStack>
  );
}

export function HistoryPicture() {
  const { t } = useTranslation('auth', { keyPrefix: 'introduction' });
  return (
    <Card>
      <CardHeader
        icon="trending-up"
        title={t('exampleChartTitle')}
        trailing={<Pill tone="success" label={t('exampleChartStatus')} />}
      />
      <TrendChart
        points={EXAMPLE_READINGS}
        summary={t('exampleChartTitle')}
        formatValue={formatThousands}
        startsAtZero
      />
    </Card>
  );
}
