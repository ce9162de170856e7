import {Calendar} from 'react-native-calendars';

import {fonts, useTheme} from '../theme';
import {IconButton} from './Button';
import {Row, Stack} from './Layout';
import {Text} from './Text';
import {addDays, formatLocalDate, getWeekStart, listWeekDates} from '../utils/dates';

// The height of a month of six weeks, so that the buttons stay in place from month to month.
const CALENDAR_HEIGHT = 360;

/** The library's own header is one unnamed slider, which a keyboard cannot operate. `month` is an XDate. */
function CalendarHeader({month, addMonth}) {
  const date = month.toString('yyyy-MM-dd');
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <IconButton icon="chevron-left" label="Previous month" onPress={() => addMonth(-1)} />
        <Text variant="strong" align="center" aria-live="polite" maxFontSizeMultiplier={1.5}>
          {formatLocalDate(date, 'monthAndYear')}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => addMonth(1)} />
      </Row>
      <Row aria-hidden>
        {listWeekDates(getWeekStart(date)).map(weekDate => (
          <Stack key={weekDate} flex={1} align="center">
            <Text variant="caption" allowFontScaling={false}>
              {formatLocalDate(weekDate, 'shortWeekday')}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

function markRange(from, to, colors) {
  const marks = {};
  for (let date = from; date && date <= to; date = addDays(date, 1)) {
    const isEdge = date === from || date === to;
    marks[date] = {
      selected: true,
      startingDay: date === from,
      endingDay: date === to,
      color: isEdge ? colors.primaryFill : colors.primaryTint,
      textColor: isEdge ? colors.onFill : colors.primary,
    };
  }
  return marks;
}

/** A calendar with the dates `from` to `to` highlighted. Use it through DatePicker, which loads it on demand. */
export function MonthCalendar({from, to, initialDate, minDate, maxDate, onPressDate}) {
  const {colors, isDark} = useTheme();
  return (
    <Calendar
      // The calendar reads its theme only when it mounts.
      key={isDark}
      current={from ?? initialDate}
      minDate={minDate}
      maxDate={maxDate}
      firstDay={1}
      hideExtraDays
      style={{minHeight: CALENDAR_HEIGHT}}
      markingType="period"
      markedDates={markRange(from, to ?? from, colors)}
      onDayPress={day => onPressDate(day.dateString)}
      customHeader={CalendarHeader}
      theme={{
        calendarBackground: colors.surface,
        dayTextColor: colors.heading,
        todayTextColor: colors.primary,
        textDisabledColor: colors.fieldBorder,
        textDayFontFamily: fonts.regular,
        textDayFontWeight: 'normal',
      }}
    />
  );
}
