import { useNavigation } from '@react-navigation/native';
import { countDaysBetween } from '@tickover/contracts/common';
import { SCHEDULE_TASK_LABELS, type ScheduleItem, type ScheduleTask } from '@tickover/contracts/schedule';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  HStack,
  IconButton,
  IconTile,
  ProgressBar,
  Text,
  VStack,
} from '../../../components/ui';
import { toneColors } from '../../../constants/theme';
import { useToday } from '../../../hooks/useNow';
import { useStartBooking } from '../../bookings/hooks/useStartBooking';
import type { RecordPrefill } from '../../records/services/recordForm';
import { SUGGESTED_WORK_ITEMS } from '../../records/services/suggestedWorkItems';
import {
  describeDuePoint,
  describeDueStatus,
  describeInterval,
  describeLastDone,
  getTaskIcon,
} from '../services/describeSchedule';
import { getTaskServiceType } from '../services/getTaskServiceType';

/** Only `service` gets the service category, because a record in that category completes the service too. */
function getRecordPrefill(task: ScheduleTask): RecordPrefill {
  if (task === 'service') return { category: 'service' };
  return { category: SUGGESTED_WORK_ITEMS.tyres.includes(task) ? 'tyres' : 'repair', workItems: [task] };
}

export function ScheduleItemCard({ vehicleId, item }: { vehicleId: string; item: ScheduleItem }) {
  const { t } = useTranslation('schedule', { keyPrefix: 'actions' });
  const navigation = useNavigation();
  const today = useToday();
  const startBooking = useStartBooking();
  const { task, dueDate, lastDoneDate } = item;
  const taskLabel = SCHEDULE_TASK_LABELS[task];
  const { label: status, tone } = describeDueStatus(item, today);
  const remainingFraction =
    countDaysBetween(today, dueDate) / Math.max(countDaysBetween(lastDoneDate, dueDate), 1);

  return (
    <Card>
      <HStack gap="md">
        <IconTile name={getTaskIcon(task)} tone={tone} />
        <VStack flex={1}>
          <Text role="heading" variant="cardTitle">
            {taskLabel}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeInterval(item)}
          </Text>
        </VStack>
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('edit', { task: taskLabel })}
          onPress={() => navigation.navigate('ScheduleItemForm', { vehicleId, task })}
        />
      </HStack>
      <VStack gap="sm">
        <Text variant="value" color={tone === 'success' ? 'text' : toneColors[tone].foreground}>
          {status}
        </Text>
        <ProgressBar fraction={tone === 'error' ? 1 : remainingFraction} tone={tone} />
        <VStack>
          <Text color="textSecondary">{describeDuePoint(item)}</Text>
          <Text variant="caption" color="textMuted">
            {describeLastDone(item)}
          </Text>
        </VStack>
      </VStack>
      <HStack gap="sm" canWrap>
        <View style={styles.action}>
          <Button
            variant="secondary"
            size="small"
            icon="checkmark"
            label={t('markDone')}
            accessibilityLabel={t('markDoneLabel', { task: taskLabel })}
            onPress={() => navigation.navigate('RecordForm', { vehicleId, prefill: getRecordPrefill(task) })}
          />
        </View>
        {tone !== 'success' && (
          <View style={styles.action}>
            <Button
              size="small"
              label={t('book')}
              accessibilityLabel={t('bookLabel', { task: taskLabel })}
              onPress={() => startBooking(vehicleId, getTaskServiceType(task))}
            />
          </View>
        )}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
