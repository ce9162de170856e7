import {TimeSections} from './TimeSections';
import {DetailRow, RowGroup, Section, SheetButton, SplitView, TextButton} from '../../../components';
import {usePermission} from '../../../hooks/useWorkspace';
import {useAccount} from '../../../services/api/account';
import {formatDateRange, formatLocalDate} from '../../../utils/dates';
import {formatPlural} from '../../../utils/text';
import {describePosition} from '../../common/hiringLabels';
import {describeWeekdays} from '../jobTerms';
import {MaskedIdPhoto, PersonalDetails} from '../PersonalDetails';
import {DeletePersonButton, HiddenPersonNotice} from '../PersonDeletion';
import {PersonHeader} from '../PersonHeader';
import {AccessActions} from './AccessActions';
import {JobSheet} from './JobSheet';
import {OwnDetailsSheet} from './OwnDetailsSheet';
import {PaySection} from './PaySection';

function EditButton({subject, renderSheet}) {
  return (
    <SheetButton
      component={TextButton}
      label="Edit"
      aria-label={`Edit ${subject}`}
      renderSheet={renderSheet}
    />
  );
}

/** An employee's job, and whatever else the server lets the viewer see. */
export function EmployeeProfile({employee}) {
  const canManageStaff = usePermission('manage_staff');
  const isOwn = useAccount().data.id === employee.userId;

  const jobSections = (
    <>
      <Section
        title="Job"
        action={
          canManageStaff && (
            <EditButton
              subject="job"
              renderSheet={closeSheet => <JobSheet employee={employee} onClose={closeSheet} />}
            />
          )
        }>
        <RowGroup>
          <DetailRow label="Start date" value={formatLocalDate(employee.startDate)} />
          {employee.endDate && <DetailRow label="Last day" value={formatLocalDate(employee.endDate)} />}
          {employee.pastEmployments.map(({startDate, endDate}) => (
            <DetailRow key={startDate} label="Also employed" value={formatDateRange(startDate, endDate)} />
          ))}
          <DetailRow label="Work days" value={describeWeekdays(employee.workWeekdays)} />
          <DetailRow label="Leave allowance" value={formatPlural(employee.annualLeaveDays, 'day')} />
        </RowGroup>
      </Section>
      {employee.payRates && <PaySection employee={employee} />}
    </>
  );
  const isSupervised = !isOwn && employee.active && (canManageStaff || employee.role !== 'owner');
  const timeSections = isSupervised && <TimeSections employeeId={employee.id} />;
  const personalSections = (
    <>
      {employee.email && (
        <Section
          title="Personal details"
          action={
            isOwn && (
              <EditButton
                subject="your details"
                renderSheet={closeSheet => <OwnDetailsSheet employee={employee} onClose={closeSheet} />}
              />
            )
          }>
          <PersonalDetails person={employee} />
          {employee.photoPath && <MaskedIdPhoto path={employee.photoPath} />}
        </Section>
      )}
      {employee.isHidden && <HiddenPersonNotice />}
      {canManageStaff && !isOwn && !employee.isHidden && (
        <>
          <AccessActions employee={employee} />
          {!employee.active && <DeletePersonButton person={employee} />}
        </>
      )}
    </>
  );

  return (
    <>
      <PersonHeader person={employee} subtitle={describePosition(employee)} />
      {canManageStaff || isOwn ? (
        <SplitView
          start={
            <>
              {jobSections}
              {timeSections}
            </>
          }
          end={personalSections}
        />
      ) : (
        <SplitView start={jobSections} end={timeSections} />
      )}
    </>
  );
}
