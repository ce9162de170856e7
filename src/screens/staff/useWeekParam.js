import {useNavigation, useRoute} from '@react-navigation/native';

import {useToday} from '../../hooks/useFormatters';
import {addDays, getWeekStart, parseLocalDate} from '../../utils/dates';

/** Return the route's `date`, by default today, its `weekStart`, and the functions that change it. */
export function useWeekParam() {
  const navigation = useNavigation();
  const today = useToday();
  const date = parseLocalDate(useRoute().params?.date) ?? today;
  const selectDate = newDate => navigation.setParams({date: newDate});
  return {
    date,
    weekStart: getWeekStart(date),
    selectDate,
    stepWeek: weekCount => selectDate(addDays(date, 7 * weekCount)),
  };
}
