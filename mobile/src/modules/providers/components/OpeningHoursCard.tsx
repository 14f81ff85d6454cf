import { getWeekdayIndex, type OpeningHours, type OpeningPeriod } from '@tickover/contracts/providers';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, HStack, Text, VStack } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';

function isOpenAllDay(period?: OpeningPeriod | null): boolean {
  return period?.opens === '00:00' && period.closes === '24:00';
}

function WeeklyHours({ openingHours }: { openingHours: OpeningHours | null }) {
  const { t } = useTranslation(['providers', 'common']);
  const todayIndex = getWeekdayIndex(useToday());

  function formatPeriod(period?: OpeningPeriod | null): string {
    if (!period) return t('detail.closedDay');
    return isOpenAllDay(period) ? t('detail.allDay') : `${period.opens} – ${period.closes}`;
  }

  if (!openingHours) return <Text color="textMuted">{t('common:notRecorded')}</Text>;
  if (openingHours.every(isOpenAllDay)) return <Text variant="row">{t('detail.alwaysOpen')}</Text>;
  return (
    <VStack gap="sm">
      {t('common:calendar.weekdays', { returnObjects: true }).map((weekday, index) => {
        const appearance =
          index === todayIndex ? ({ variant: 'label' } as const) : ({ color: 'textSecondary' } as const);
        return (
          <HStack key={weekday} accessible gap="lg" justify="space-between">
            <Text {...appearance}>{weekday}</Text>
            <Text {...appearance}>{formatPeriod(openingHours[index])}</Text>
          </HStack>
        );
      })}
    </VStack>
  );
}

export function OpeningHoursCard({ openingHours }: { openingHours: OpeningHours | null }) {
  const { t } = useTranslation('providers');
  return (
    <Card>
      <CardHeader icon="time-outline" title={t('detail.hours')} />
      <WeeklyHours openingHours={openingHours} />
    </Card>
  );
}
