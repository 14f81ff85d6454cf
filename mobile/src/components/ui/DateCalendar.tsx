import { addMonthsToDate, formatDate, formatMonth, type IsoDate } from '@tickover/contracts/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { radii, sizes, spacing, toneColors, type ColorName, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const MAX_DAY_FONT_SCALE = 1.3;

interface DayProps {
  date?: DateData;
  marking?: { selected?: boolean; marked?: boolean };
  onPress?: (date?: DateData) => void;
}

function getDayColors(marking: DayProps['marking']): { foreground: ColorName; fill: ColorName } {
  if (!marking) return { foreground: 'textMuted', fill: 'card' };
  if (marking.selected) return { foreground: 'onGradient', fill: 'accent' };

  const tone: Tone = marking.marked ? 'success' : 'info';
  return toneColors[tone];
}

/** A day with no marking cannot be chosen. */
function Day({ date, marking, onPress }: DayProps) {
  const colors = useColors();
  if (!date) return null;

  const { foreground, fill } = getDayColors(marking);
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date.dateString)}
      aria-checked={marking?.selected ?? false}
      disabled={!marking}
      onPress={() => onPress?.(date)}
      style={styles.dayTarget}
    >
      <View style={[styles.day, { backgroundColor: colors[fill] }]}>
        <Text
          variant={marking ? 'label' : 'body'}
          color={foreground}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {date.day}
        </Text>
        {marking?.marked && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      </View>
    </Touchable>
  );
}

function WeekdayNames() {
  const { t } = useTranslation();
  return (
    <HStack aria-hidden style={styles.weekdays}>
      {t('calendar.weekdays', { returnObjects: true }).map((name) => (
        <Text
          key={name}
          variant="captionStrong"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          style={styles.weekday}
        >
          {name.slice(0, 3)}
        </Text>
      ))}
    </HStack>
  );
}

interface DateCalendarProps {
  /** The dates that can be chosen, in ascending order. */
  dates: [IsoDate, ...IsoDate[]];
  /** Drawn in green with a dot. Say beside the calendar what that means. */
  highlightedDates: IsoDate[];
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
}

/** A month grid, for use inside a Card. */
export function DateCalendar({ dates, highlightedDates, value, onChange }: DateCalendarProps) {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(
    `${(value ?? highlightedDates[0] ?? dates[0]).slice(0, 7)}-01`,
  );
  const nextMonthStart = addMonthsToDate(monthStart, 1);
  const markedDates = Object.fromEntries(
    dates.map((date) => [date, { selected: date === value, marked: highlightedDates.includes(date) }]),
  );

  return (
    <View style={styles.calendar}>
      <HStack justify="space-between">
        <View style={styles.arrow}>
          {dates[0] < monthStart && (
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t('calendar.previousMonth')}
              onPress={() => setMonthStart(addMonthsToDate(monthStart, -1))}
            />
          )}
        </View>
        <Text variant="value">{formatMonth(monthStart)}</Text>
        <View style={styles.arrow}>
          {dates.some((date) => date >= nextMonthStart) && (
            <IconButton
              icon="chevron-forward"
              accessibilityLabel={t('calendar.nextMonth')}
              onPress={() => setMonthStart(nextMonthStart)}
            />
          )}
        </View>
      </HStack>
      <Calendar
        initialDate={monthStart}
        firstDay={1}
        hideExtraDays
        markedDates={markedDates}
        onDayPress={({ dateString }) => onChange(dateString)}
        customHeader={WeekdayNames}
        dayComponent={Day}
        theme={CALENDAR_THEME}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.md, marginTop: -spacing.sm },
  arrow: { width: sizes.touchTarget, height: sizes.touchTarget },
  weekdays: { paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  dayTarget: { alignSelf: 'stretch', height: sizes.touchTarget, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  dot: { position: 'absolute', bottom: spacing.xs, width: 4, height: 4, borderRadius: radii.round },
});
