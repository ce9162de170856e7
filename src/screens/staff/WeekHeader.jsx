import {useWeekParam} from './useWeekParam';
import {IconButton, RangeStepper, ScreenHeader, Stack} from '../../components';
import {useToday} from '../../hooks/useFormatters';
import {useLayout} from '../../theme';
import {addDays, formatShortDateRange, getWeekStart} from '../../utils/dates';
import {ConnectionBanner} from '../common/ConnectionBanner';

const DESKTOP_STEPPER_WIDTH = 340;

/** The header of a screen that shows the week of `useWeekParam`. `storePicker` appears under the dates. */
export function WeekHeader({title, badge, storePicker}) {
  const {isDesktop} = useLayout();
  const today = useToday();
  const {weekStart, selectDate, stepWeek} = useWeekParam();
  const stepper = (
    <RangeStepper
      unit="week"
      title={formatShortDateRange(weekStart, addDays(weekStart, 6), today)}
      subtitle={storePicker}
      onStep={stepWeek}
    />
  );
  return (
    <>
      <ScreenHeader title={title}>
        {badge}
        {weekStart !== getWeekStart(today) && (
          <IconButton icon="calendar-today" label="Go to this week" onPress={() => selectDate(today)} />
        )}
        {isDesktop && <Stack style={{width: DESKTOP_STEPPER_WIDTH}}>{stepper}</Stack>}
      </ScreenHeader>
      {!isDesktop && stepper}
      <ConnectionBanner />
    </>
  );
}
