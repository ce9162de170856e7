import {StyleSheet} from 'react-native';

import {useWeekParam} from './useWeekParam';
import {IconButton, RangeStepper, Row, ScreenHeader, Stack} from '../../components';
import {useToday} from '../../hooks/useFormatters';
import {useLayout} from '../../theme';
import {addDays, formatShortDateRange, getWeekStart} from '../../utils/dates';
import {ConnectionBanner} from '../common/ConnectionBanner';

/** The header of a screen that shows the week of `useWeekParam`. `storePicker` appears under the dates. */
export function WeekHeader({title, badge, storePicker, desktopActions, isNarrow = false}) {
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
      </ScreenHeader>
      {isDesktop && !isNarrow ? (
        <Row gap="xl" justify="space-between">
          <Stack style={styles.desktopControl}>{stepper}</Stack>
          <Stack gap="md" style={desktopActions && styles.desktopControl}>
            {desktopActions}
          </Stack>
        </Row>
      ) : (
        stepper
      )}
      <ConnectionBanner />
    </>
  );
}

const styles = StyleSheet.create({
  desktopControl: {width: 340},
});
