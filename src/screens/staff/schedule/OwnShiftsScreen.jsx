import {
  CardList,
  EmptyView,
  IconTile,
  ListRow,
  QueryFallback,
  Screen,
  ScreenHeader,
  StatusBadge,
} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {useShifts} from '../../../services/api/shifts';
import {
  addDays,
  formatLocalDate,
  formatShortDateRange,
  getLocalDate,
  getWeekStart,
} from '../../../utils/dates';
import {describeShift} from '../../../utils/shifts';
import {joinParts} from '../../../utils/text';
import {ConnectionBanner} from '../../common/ConnectionBanner';

export function useUpcomingShifts() {
  return useShifts({employeeId: useMembership().employeeId, from: useToday(), published: true});
}

export function OwnShiftRow({shift}) {
  const {company, storeId} = useMembership();
  const date = getLocalDate(shift.start, company);
  return (
    <ListRow
      leading={<IconTile icon="calendar-clock-outline" />}
      title={formatLocalDate(date, 'longDay')}
      subtitle={joinParts([describeShift(shift, company), shift.storeId !== storeId && shift.storeName])}
      trailing={date === useToday() ? <StatusBadge label="Today" tone="primary" /> : undefined}
    />
  );
}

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
