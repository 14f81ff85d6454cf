import { useNavigation } from '@react-navigation/native';
import { formatDate, formatMiles } from '@tickover/contracts/common';
import type { Passport, PassportRecord } from '@tickover/contracts/passports';
import { CATEGORY_LABELS, WORK_ITEM_LABELS } from '@tickover/contracts/records';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, DividedList, Row, Text } from '../../../components/ui';
import { CATEGORY_APPEARANCES } from '../../records/services/describeRecord';

const VISIBLE_RECORD_COUNT = 3;

function describeRecord({ mileage, workItems }: PassportRecord): string {
  const work = workItems.map((workItem) => WORK_ITEM_LABELS[workItem]).join(', ');
  return [mileage === null ? '' : formatMiles(mileage), work].filter(Boolean).join(' · ');
}

export function OwnerRecordsCard({ passport: { vehicleId, records } }: { passport: Passport }) {
  const { t } = useTranslation('passports', { keyPrefix: 'records' });
  const navigation = useNavigation();
  const manageAction = {
    label: t('manage'),
    accessibilityLabel: t('manageLabel'),
    onPress: () => navigation.navigate('VehicleDetail', { vehicleId, tab: 'records' }, { pop: true }),
  };

  return (
    <Card>
      <CardHeader icon="person-outline" title={t('title')} action={manageAction} />
      <DividedList>
        {records.length === 0 && (
          <Row icon="construct-outline" tone="neutral" title={t('emptyTitle')} subtitle={t('emptyHint')} />
        )}
        {records.slice(0, VISIBLE_RECORD_COUNT).map((record, index) => (
          <Row
            key={index}
            icon={CATEGORY_APPEARANCES[record.category].icon}
            title={`${CATEGORY_LABELS[record.category]} · ${formatDate(record.date)}`}
            subtitle={describeRecord(record)}
          />
        ))}
      </DividedList>
      {records.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t('count', { count: records.length })}
        </Text>
      )}
    </Card>
  );
}
