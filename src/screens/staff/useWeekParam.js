import {useNavigation, useRoute} from '@react-navigation/native';

import {useToday} from '../../hooks/useFormatters';
import {addDays, formatShortDateRange, getWeekStart, parseLocalDate} from '../../utils/dates';

/** Return the route's `date`, by default today, its `weekStart`, and the props of a RangeStepper for it. */
export function useWeekParam() {
  const navigation = useNavigation();
  const today = useToday();
  const date = parseLocalDate(useRoute().params?.date) ?? today;
  const weekStart = getWeekStart(date);
  const stepperProps = {
    unit: 'week',
    title: formatShortDateRange(weekStart, addDays(weekStart, 6), today),
    onStep: step => navigation.setParams({date: addDays(date, 7 * step)}),
  };
  return {date, weekStart, stepperProps};
}
