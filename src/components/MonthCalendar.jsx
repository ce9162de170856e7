import {Calendar} from 'react-native-calendars';

import {fonts, useTheme} from '../theme';
import {Icon} from './Icon';
import {addDays} from '../utils/dates';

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
      showSixWeeks
      markingType="period"
      markedDates={markRange(from, to ?? from, colors)}
      onDayPress={day => onPressDate(day.dateString)}
      renderArrow={direction => <Icon name={`chevron-${direction}`} size={24} color="heading" />}
      theme={{
        calendarBackground: colors.surface,
        monthTextColor: colors.heading,
        dayTextColor: colors.heading,
        todayTextColor: colors.primary,
        textDisabledColor: colors.fieldBorder,
        textSectionTitleColor: colors.textMuted,
        textDayFontFamily: fonts.regular,
        textDayFontWeight: 'normal',
        textDayHeaderFontFamily: fonts.regular,
        textMonthFontFamily: fonts.semibold,
        textMonthFontWeight: 'normal',
      }}
    />
  );
}
