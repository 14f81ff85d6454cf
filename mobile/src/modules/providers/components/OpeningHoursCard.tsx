import { getWeekdayIndex, type OpeningHours, type OpeningPeriod } from '@tickover/contracts/providers';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, HStack, Text, VStack } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';

export function OpeningHoursCard({ openingHours }: { openingHours: OpeningHours | null }) {
  const { t } = useTranslation(['providers', 'common']);
  const todayIndex = getWeekdayIndex(useToday());

  function formatPeriod(period?: OpeningPeriod | null): string {
    if (!period) return t('detail.closedDay');
    if (period.opens === '00:00' && period.closes === '24:00') return t('detail.allDay');
    return `${period.opens} – ${period.closes}`;
  }

  return (
    <Card>
      <CardHeader icon="time-outline" title={t('detail.hours')} />
      {openingHours ? (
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
      ) : (
        <Text color="textMuted">{t('common:notRecorded')}</Text>
      )}
    </Card>
  );
}
