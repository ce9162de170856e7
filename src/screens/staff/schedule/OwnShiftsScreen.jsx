import {OwnShiftRow} from './OwnShiftRow';
import {useUpcomingShifts} from './useUpcomingShifts';
import {CardList, EmptyView, QueryFallback, Screen, ScreenHeader} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {addDays, formatShortDateRange, getLocalDate, getWeekStart} from '../../../utils/dates';
import {ConnectionBanner} from '../../common/ConnectionBanner';

export function OwnShiftsScreen() {
  const {company} = useMembership();
  const today = useToday();
  const query = useUpcomingShifts();

  function describeWeek(shift) {
    const weekStart = getWeekStart(getLocalDate(shift.start, company));
    return weekStart === getWeekStart(today)
      ? 'This week'
      : formatShortDateRange(weekStart, addDays(weekStart, 6), today);
  }

  const emptyView = (
    <EmptyView
      icon="calendar-blank-outline"
      sideIcons={['clock-outline', 'coffee-outline']}
      title="No shifts coming up"
      message="You’ll get a notification when a schedule is published."
    />
  );
  return (
    <Screen
      isNarrow
      hasOwnList
      header={
        <>
          <ScreenHeader title="Your shifts" />
          <ConnectionBanner />
        </>
      }>
      <CardList
        items={query.data ?? []}
        renderRow={shift => <OwnShiftRow shift={shift} />}
        getSectionTitle={describeWeek}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
