import { useNavigation } from '@react-navigation/native';
import { formatDate, formatDayAndMonth, formatMiles, formatPounds } from '@tickover/contracts/common';
import { isFuelCategory, type VehicleRecord } from '@tickover/contracts/records';
import type { MotTest } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HStack, Icon, IconTile, Row, Text, Touchable, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { formatEconomy } from '../../fuel/services/formatFuel';
import { UploadPill } from '../../uploads/components/UploadPill';
import { useUnsentUploads } from '../../uploads/hooks/usePendingChanges';
import { CATEGORY_APPEARANCES, getRecordTitle } from '../services/describeRecord';

function formatSubtitle(date: string, mileage: number | null, garage = ''): string {
  const detail = mileage === null ? garage : formatMiles(mileage);
  return [formatDayAndMonth(date), detail].filter(Boolean).join(' · ');
}

interface RecordRowProps {
  record: VehicleRecord;
  /** Of the interval that this fill ends. */
  economy: number | undefined;
  hasReceipt: boolean;
}

export function RecordRow({ record, economy, hasReceipt }: RecordRowProps) {
  const { t } = useTranslation(['records', 'fuel']);
  const navigation = useNavigation();
  const { id: recordId, vehicleId, category, date, costGbpPence } = record;
  const { icon, tone } = CATEGORY_APPEARANCES[category];
  const isUnsent = useUnsentUploads(recordId).length > 0;
  const title = getRecordTitle(record);
  const cost = costGbpPence === null ? null : formatPounds(costGbpPence);

  function getFuelCaption(): string | null {
    if (!isFuelCategory(category)) return null;
    if (!record.isFullTank) return t(`fuel:${category}.partial`);
    return economy === undefined ? null : formatEconomy(category, economy);
  }

  const fuelCaption = getFuelCaption();
  const labelParts = [
    title,
    formatDate(date),
    cost,
    fuelCaption,
    hasReceipt && t('timeline.hasReceipt'),
    isUnsent && t('timeline.isUnsent'),
  ];
  return (
    <Touchable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RecordDetail', { vehicleId, recordId })}
    >
      <HStack gap="md" style={styles.row}>
        <IconTile name={icon} tone={tone} />
        <VStack flex={1}>
          <HStack gap="xs">
            <Text variant="row" numberOfLines={2}>
              {title}
            </Text>
            {hasReceipt && <Icon name="attach" size={16} color="textMuted" />}
          </HStack>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {formatSubtitle(date, record.mileage, record.garage)}
          </Text>
        </VStack>
        <VStack align="flex-end">
          {cost && (
            <Text variant="value" color="heading">
              {cost}
            </Text>
          )}
          {fuelCaption && (
            <Text variant="caption" color="textMuted">
              {fuelCaption}
            </Text>
          )}
          <UploadPill entityId={recordId} />
        </VStack>
      </HStack>
    </Touchable>
  );
}

export function MotResultRow({ motTest }: { motTest: MotTest }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const isPass = motTest.result === 'pass';
  return (
    <Row
      icon={isPass ? 'checkmark' : 'close'}
      tone={isPass ? 'success' : 'error'}
      title={t(`timeline.motResults.${motTest.result}`)}
      subtitle={formatSubtitle(motTest.date, motTest.odometer)}
      onPress={() => navigation.navigate('MotHistory', { vehicleId: motTest.vehicleId })}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
