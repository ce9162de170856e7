import {useForm} from 'react-hook-form';

import {Columns, DateField, FormField, FormSheet, showToast} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {updateEmployee, useTeamMutation} from '../../../services/api/employees';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {PositionFields, WorkingTimeFields} from '../JobFields';
import {buildWorkingTime} from '../jobTerms';

export function JobSheet({employee, onClose}) {
  const updateJob = useTeamMutation(updateEmployee);
  const {role, storeId, startDate, endDate, workWeekdays} = employee;
  // An owner's role changes only by handing the company over.
  const hasPosition = role !== 'owner';
  const form = useForm({
    defaultValues: {
      ...(hasPosition && {role, storeId}),
      ...(endDate && {endDate}),
      startDate,
      workWeekdays,
      annualLeaveDays: String(employee.annualLeaveDays),
    },
  });
  const submission = useFormSubmit(form, async values => {
    await updateJob.mutateAsync({employeeId: employee.id, ...values, ...buildWorkingTime(values)});
    onClose();
    showToast('Job details saved');
  });

  return (
    <FormSheet title="Job details" form={form} submission={submission} onClose={onClose}>
      <OfflineNotice activity="Saving job details" />
      {hasPosition && <PositionFields form={form} />}
      <Columns>
        <FormField form={form} name="startDate" component={DateField} label="Start date" />
        {endDate && <FormField form={form} name="endDate" component={DateField} label="Last day" />}
      </Columns>
      <WorkingTimeFields form={form} />
    </FormSheet>
  );
}
