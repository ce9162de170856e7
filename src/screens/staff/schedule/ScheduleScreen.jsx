import {lazy, Suspense, useCallback, useState} from 'react';

import {WeekHeader} from '../WeekHeader';
import {CellShiftsSheet} from './CellShiftsSheet';
import {ScheduleActions} from './ScheduleActions';
import {DayShifts, WeekTotals} from './ScheduleSummaries';
import {ShiftSheet} from './ShiftSheet';
import {UncoveredShiftsNotice} from './UncoveredShiftsNotice';
import {
  describeError,
  ListSkeleton,
  QueryFallback,
  ScopePicker,
  Screen,
  showToast,
  Skeleton,
  SplitView,
  Stack,
  StatusBadge,
  Text,
} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {updateShift, useSchedule, useScheduleMutation} from '../../../services/api/shifts';
import {useLayout} from '../../../theme';
import {buildShiftTimes, getShiftClockTimes} from '../../../utils/shifts';
import {buildEntityOptions} from '../../common/labels';
import {useWeekParam} from '../useWeekParam';

// The gesture library is large, and no first screen needs it.
const WeekGrid = lazy(async () => ({default: (await import('./WeekGrid')).WeekGrid}));
const GRID_SKELETON = <Skeleton height={280} />;

function PublicationBadge({schedule: {rows, unpublishedCount}}) {
  if (unpublishedCount > 0) {
    return <StatusBadge label={`${unpublishedCount} unpublished`} tone="warning" />;
  }
  return (
    rows.some(row => row.shifts.length > 0) && <StatusBadge label="Published" tone="success" icon="check" />
  );
}

export function ScheduleScreen({navigation, route}) {
  const {isDesktop} = useLayout();
  const {company, stores} = useMembership();
  const storeId = (stores.find(({id}) => id === route.params?.storeId) ?? stores[0]).id;
  const {date, weekStart, selectDate, stepWeek} = useWeekParam();
  const query = useSchedule({storeId, weekStart});
  const {mutateAsync: saveShift} = useScheduleMutation(updateShift);
  const [sheetProps, setSheetProps] = useState(null);
  const [cellSheetProps, setCellSheetProps] = useState(null);
  const schedule = query.data;

  // With stable handlers, the grid's rows render only when the schedule changes.
  const openCell = useCallback(
    ({row, date: cellDate, shifts, absence}) => {
      navigation.setParams({date: cellDate});
      if (shifts.length > 1) {
        setCellSheetProps({employeeId: row.employeeId, date: cellDate});
      } else if (shifts.length === 0 && absence?.status === 'approved' && !absence.halfDay) {
        navigation.navigate('LeaveRequest', {leaveId: absence.id});
      } else if (shifts.length === 1 || row.canTakeShifts) {
        setSheetProps({row, date: cellDate, shift: shifts[0]});
      }
    },
    [navigation],
  );
  const moveShift = useCallback(
    (shift, target) => {
      const times = buildShiftTimes({date: target.date, ...getShiftClockTimes(shift, company)}, company);
      return saveShift({id: shift.id, employeeId: target.row.employeeId, ...times}).then(
        () => showToast('Shift moved'),
        error => showToast(describeError(error), 'danger'),
      );
    },
    [company, saveShift],
  );

  const storePicker = (
    <ScopePicker
      label="Store"
      options={buildEntityOptions(stores)}
      value={storeId}
      onChange={value => navigation.setParams({storeId: value})}
    />
  );
  const actions = schedule && <ScheduleActions key={`${storeId}:${weekStart}`} schedule={schedule} />;
  const header = (
    <WeekHeader
      title="Schedule"
      badge={schedule && <PublicationBadge schedule={schedule} />}
      storePicker={storePicker}
      desktopActions={actions}
    />
  );

  return (
    <Screen header={header} footer={!isDesktop && actions} onRefresh={query.refetch}>
      {schedule ? (
        <>
          <UncoveredShiftsNotice schedule={schedule} onEdit={setSheetProps} />
          <Stack gap="sm">
            <Suspense fallback={GRID_SKELETON}>
              <WeekGrid
                schedule={schedule}
                selectedDate={date}
                onSelectDate={selectDate}
                onPressCell={openCell}
                onMoveShift={moveShift}
                onStepWeek={stepWeek}
              />
            </Suspense>
            <Text variant="caption" align="center">
              Hold a shift to move it. Dashed ones are drafts.
            </Text>
          </Stack>
          <SplitView
            start={<DayShifts schedule={schedule} date={date} onEdit={setSheetProps} />}
            end={<WeekTotals schedule={schedule} />}
          />
          {sheetProps && (
            <ShiftSheet
              schedule={schedule}
              {...sheetProps}
              onSaved={selectDate}
              onClose={() => setSheetProps(null)}
            />
          )}
          {cellSheetProps && (
            <CellShiftsSheet
              schedule={schedule}
              {...cellSheetProps}
              onClose={() => setCellSheetProps(null)}
            />
          )}
        </>
      ) : (
        <QueryFallback
          query={query}
          skeleton={
            <>
              {GRID_SKELETON}
              <ListSkeleton rowCount={3} />
            </>
          }
        />
      )}
    </Screen>
  );
}
