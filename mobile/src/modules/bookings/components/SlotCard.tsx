import { getMotSlotTiming, type BookingSlot } from '@tickover/contracts/bookings';
import { formatDate, type IsoDate } from '@tickover/contracts/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, DateCalendar, FieldError, PickerField, Text } from '../../../components/ui';
import { MotTimingNotice } from './MotTimingNotice';

interface SlotCardProps {
  slots: BookingSlot[];
  /** Set only when the booking is for an MOT. */
  motDue: IsoDate | null;
  value: BookingSlot | undefined;
  onChange: (slot: string) => void;
  error?: string;
}

export function SlotCard({ slots, motDue, value, onChange, error }: SlotCardProps) {
  const { t } = useTranslation('bookings');
  // Kept apart from `value`, so that the day stays chosen when someone else takes the slot.
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);

  const dates = [...new Set(slots.map(({ date }) => date))];
  const [firstDate, ...laterDates] = dates;
  if (firstDate === undefined) return null;

  const renewalDates = dates.filter(
    (date) => motDue !== null && getMotSlotTiming(date, motDue) === 'inWindow',
  );
  const timeOptions = slots
    .filter(({ date }) => date === selectedDate)
    .map(({ slot, time }) => ({ value: slot, label: time }));

  function selectDate(newDate: IsoDate) {
    const daySlots = slots.filter(({ date }) => date === newDate);
    const newSlot = daySlots.find(({ time }) => time === value?.time) ?? daySlots[0];
    setSelectedDate(newDate);
    onChange(newSlot?.slot ?? '');
  }

  return (
    <Card>
      <CardHeader icon="calendar-outline" title={t('form.when')} />
      <DateCalendar
        dates={[firstDate, ...laterDates]}
        highlightedDates={renewalDates}
        value={selectedDate}
        onChange={selectDate}
      />
      {motDue !== null && renewalDates.length > 0 && (
        <Text variant="caption" color="success">
          {t('mot.window', { date: formatDate(motDue) })}
        </Text>
      )}
      {motDue !== null && selectedDate !== null && <MotTimingNotice date={selectedDate} motDue={motDue} />}
      {selectedDate === null ? (
        <FieldError message={error} />
      ) : (
        <PickerField
          icon="time-outline"
          label={t('form.time')}
          options={value ? timeOptions : [{ value: '', label: t('form.chooseTime') }, ...timeOptions]}
          value={value?.slot ?? ''}
          onChange={onChange}
          error={error}
        />
      )}
    </Card>
  );
}
