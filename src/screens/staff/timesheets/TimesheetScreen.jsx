import {useState} from 'react';

import {CorrectionSheet} from './CorrectionSheet';
import {describePeriodTimes} from './periodLabels';
import {TimesheetDay} from './TimesheetDay';
import {
  Card,
  FigureRow,
  Notice,
  QueryFallback,
  RangeStepper,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
} from '../../../components';
import {useFormatters, useToday} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {useTimesheet} from '../../../services/api/attendance';
import {formatMinutes} from '../../../utils/dates';
import {formatPlural, joinParts} from '../../../utils/text';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {EventRow} from '../../common/EventRow';
import {useWeekParam} from '../useWeekParam';

function CorrectionRow({correction: {authorName, createdAt, reason, oldStart, oldEnd, start, end}}) {
  const {company} = useMembership();
  const {formatInstant} = useFormatters();
  const describeEntry = times =>
    (times.start ?? times.end) &&
    `${formatInstant(times.start ?? times.end, 'shortWeekday')}, ${describePeriodTimes(times, company)}`;
  const [oldEntry, newEntry] = [describeEntry({start: oldStart, end: oldEnd}), describeEntry({start, end})];

  function describeChange() {
    if (!oldEntry || !newEntry) {
      return newEntry ? `added “${newEntry}”` : `removed “${oldEntry}”`;
    }
    return oldEntry === newEntry ? `confirmed “${newEntry}”` : `changed “${oldEntry}” to “${newEntry}”`;
  }

  return (
    <EventRow
      icon="clock-edit-outline"
      tone="indigo"
      sentence={`${authorName} ${describeChange()}`}
      time={joinParts([formatInstant(createdAt, 'dayAndTime'), reason])}
    />
  );
}

function Timesheet({timesheet, onRefresh}) {
  const today = useToday();
  const [sheetProps, setSheetProps] = useState(null);
  const {workedMinutes, scheduledMinutes, overtimeMinutes, reviewCount, canCorrect, days, corrections} =
    timesheet;
  const figures = Object.entries({
    Worked: workedMinutes,
    Scheduled: scheduledMinutes,
    Overtime: overtimeMinutes,
  }).map(([label, minutes]) => ({label, text: formatMinutes(minutes)}));

  function closeSheet() {
    setSheetProps(null);
    // After a refusal or a lost answer, the entries on screen may be out of date.
    onRefresh();
  }

  return (
    <>
      <Card>
        <FigureRow figures={figures} />
      </Card>
      {reviewCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatPlural(reviewCount, 'entry isn’t', 'entries aren’t')} counted yet`}
          detail={
            canCorrect
              ? 'Tap a marked entry to confirm or correct it.'
              : 'A manager needs to check the times.'
          }
        />
      )}
      <RowGroup>
        {days.map(day => (
          <TimesheetDay
            key={day.date}
            day={day}
            onCorrect={
              canCorrect
                ? period => setSheetProps({day: {...day, isToday: day.date === today}, period})
                : undefined
            }
          />
        ))}
      </RowGroup>
      {corrections.length > 0 && (
        <Section title="Corrections">
          <RowGroup>
            {corrections.map(correction => (
              <CorrectionRow key={correction.id} correction={correction} />
            ))}
          </RowGroup>
        </Section>
      )}
      {sheetProps && <CorrectionSheet timesheet={timesheet} {...sheetProps} onClose={closeSheet} />}
    </>
  );
}

/** One week of the route's `employeeId`, or else of the user. */
export function TimesheetScreen({route}) {
  const ownEmployeeId = useMembership().employeeId;
  const employeeId = route.params?.employeeId ?? ownEmployeeId;
  const {weekStart, stepperProps} = useWeekParam();
  const query = useTimesheet({employeeId, weekStart});
  const header = (
    <>
      <ScreenHeader
        title={employeeId === ownEmployeeId ? 'Your hours' : (query.data?.employeeName ?? 'Timesheet')}
      />
      <RangeStepper {...stepperProps} />
      <ConnectionBanner />
    </>
  );
  return (
    <Screen isNarrow header={header} onRefresh={query.refetch}>
      {query.data ? (
        <Timesheet timesheet={query.data} onRefresh={query.refetch} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
