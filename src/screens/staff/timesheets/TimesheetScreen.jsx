import {useState} from 'react';

import {CorrectionSheet} from './CorrectionSheet';
import {describePeriodTimes} from './periodLabels';
import {TimesheetDay} from './TimesheetDay';
import {TimesheetTotals} from './TimesheetTotals';
import {Notice, QueryFallback, RowGroup, Screen, Section} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {useTimesheet} from '../../../services/api/attendance';
import {getAccessibleData} from '../../../utils/queries';
import {formatPlural, joinParts} from '../../../utils/text';
import {EventRow} from '../../common/EventRow';
import {useWeekParam} from '../useWeekParam';
import {WeekHeader} from '../WeekHeader';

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
  const [sheetProps, setSheetProps] = useState(null);
  const {reviewCount, canCorrect, days, corrections} = timesheet;

  function closeSheet() {
    setSheetProps(null);
    // After a refusal or a lost answer, the entries on screen may be out of date.
    onRefresh();
  }

  return (
    <>
      <TimesheetTotals timesheet={timesheet} />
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
            onCorrect={canCorrect ? period => setSheetProps({day, period}) : undefined}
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
  const {weekStart} = useWeekParam();
  const query = useTimesheet({employeeId, weekStart});
  const timesheet = getAccessibleData(query);
  const title = employeeId === ownEmployeeId ? 'Your hours' : (timesheet?.employeeName ?? 'Timesheet');
  return (
    <Screen isNarrow header={<WeekHeader isNarrow title={title} />} onRefresh={query.refetch}>
      {timesheet ? (
        <Timesheet timesheet={timesheet} onRefresh={query.refetch} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
