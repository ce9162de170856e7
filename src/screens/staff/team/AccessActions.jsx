import {useForm} from 'react-hook-form';

import {
  ActionSheet,
  FormField,
  FormSheet,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  SelectField,
  SheetButton,
  showToast,
  Text,
} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {
  deactivateEmployee,
  reactivateEmployee,
  transferOwnership,
  useTeamMutation,
} from '../../../services/api/employees';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {describePosition} from '../../common/hiringLabels';
import {IdentityField} from '../../common/IdentityField';
import {buildEntityOptions} from '../../common/labels';

function DeactivateSheet({employee, onClose}) {
  const deactivate = useTeamMutation(deactivateEmployee);
  return (
    <ActionSheet
      title={`Deactivate ${employee.fullName}?`}
      message="They lose access right away, and today becomes their last day. Sales they’ve already made still sync, and their history stays."
      confirmLabel="Deactivate"
      onConfirm={() => deactivate.mutateAsync({employeeId: employee.id})}
      onClose={onClose}
    />
  );
}

function ReactivateSheet({employee, onClose}) {
  const reactivate = useTeamMutation(reactivateEmployee);
  return (
    <ActionSheet
      title={`Reactivate ${employee.fullName}?`}
      message={`They get their access back today: ${describePosition(employee)}.`}
      confirmLabel="Reactivate"
      variant="primary"
      onConfirm={() => reactivate.mutateAsync({employeeId: employee.id})}
      onClose={onClose}
    />
  );
}

function HandoverSheet({employee, onClose}) {
  const {company, stores} = useMembership();
  const handOver = useTeamMutation(transferOwnership);
  const form = useForm({defaultValues: {storeId: stores[0].id, password: ''}});
  const submission = useFormSubmit(form, async ({storeId, password}) => {
    await handOver.mutateAsync({employeeId: employee.id, storeId, password: password || null});
    showToast(`${employee.fullName} now owns ${company.name}`);
  });
  return (
    <FormSheet
      title="Hand over ownership?"
      form={form}
      submission={submission}
      submitLabel="Hand over"
      variant="danger"
      onClose={onClose}>
      <Text>
        {employee.fullName} becomes the owner of {company.name}, and you become a manager. Only they can hand
        it back.
      </Text>
      <OfflineNotice activity="Handing over" />
      <FormField
        form={form}
        name="storeId"
        component={SelectField}
        label="The store you’ll manage"
        options={buildEntityOptions(stores)}
      />
      <IdentityField form={form} />
    </FormSheet>
  );
}

const ACTIVE_MEMBER_ACTIONS = [
  {title: 'Hand over ownership', icon: 'key-outline', tone: 'warning', Sheet: HandoverSheet},
  {title: 'Deactivate member', icon: 'account-off-outline', tone: 'danger', Sheet: DeactivateSheet},
];
const FORMER_MEMBER_ACTIONS = [
  {title: 'Reactivate member', icon: 'account-check-outline', tone: 'success', Sheet: ReactivateSheet},
];

export function AccessActions({employee}) {
  return (
    <Section title="Access">
      <RowGroup>
        {(employee.active ? ACTIVE_MEMBER_ACTIONS : FORMER_MEMBER_ACTIONS).map(
          ({title, icon, tone, Sheet}) => (
            <SheetButton
              key={title}
              component={ListRow}
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              renderSheet={closeSheet => <Sheet employee={employee} onClose={closeSheet} />}
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
