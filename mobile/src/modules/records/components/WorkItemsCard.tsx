import {
  WORK_ITEM_LABELS,
  WORK_ITEMS,
  type ExpenseCategory,
  type WorkItem,
} from '@tickover/contracts/records';
import { SCHEDULE_TASK_LABELS } from '@tickover/contracts/schedule';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipGroup, Field, Notice } from '../../../components/ui';
import { isGarageWork } from '../services/describeRecord';
import type { RecordFormValues } from '../services/recordForm';
import { SUGGESTED_WORK_ITEMS } from '../services/suggestedWorkItems';

export function WorkItemsCard({ vehicle, category }: { vehicle: Vehicle; category: ExpenseCategory }) {
  const { t } = useTranslation('records');
  const [isExpanded, setIsExpanded] = useState(false);
  const { field } = useController<RecordFormValues, 'workItems'>({ name: 'workItems' });
  const { value: selectedItems, onChange } = field;
  if (!isGarageWork(category) && selectedItems.length === 0) return null;

  const visibleItems = new Set([
    ...SUGGESTED_WORK_ITEMS[category],
    ...(isExpanded ? WORK_ITEMS : selectedItems),
  ]);
  const completedTasks = vehicle.serviceDeadlines
    .filter(({ task }) => (task === 'service' ? category === 'service' : selectedItems.includes(task)))
    .map(({ task }) => SCHEDULE_TASK_LABELS[task].toLowerCase());

  function toggleItem(workItem: WorkItem) {
    onChange(
      selectedItems.includes(workItem)
        ? selectedItems.filter((item) => item !== workItem)
        : [...selectedItems, workItem],
    );
  }

  return (
    <Card>
      <Field label={t('fields.workItems')}>
        <ChipGroup>
          {[...visibleItems].map((workItem) => (
            <Chip
              key={workItem}
              role="checkbox"
              label={WORK_ITEM_LABELS[workItem]}
              isSelected={selectedItems.includes(workItem)}
              onPress={() => toggleItem(workItem)}
            />
          ))}
          {!isExpanded && (
            <Chip
              label={t('form.moreWorkItems')}
              trailingIcon="chevron-down"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ChipGroup>
      </Field>
      {completedTasks.length > 0 && (
        <Notice tone="success" message={t('form.completes', { tasks: completedTasks.join(', ') })} />
      )}
    </Card>
  );
}
