import {useForm} from 'react-hook-form';

import {Deadline} from './Deadline';
import {
  Button,
  Card,
  ErrorNotice,
  FormTextField,
  IconTile,
  ListRow,
  requireText,
  RowGroup,
  Screen,
  ScreenHeader,
  showToast,
  SubmitButton,
  Text,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useMembership} from '../../hooks/useWorkspace';
import {
  cancelCompanyDeletion,
  scheduleCompanyDeletion,
  useDeletionMutation,
} from '../../services/api/privacy';
import {OfflineNotice} from '../common/ConnectionBanner';
import {IdentityField} from '../common/IdentityField';

const TITLE = 'Delete company';

function Consequences() {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="database-remove-outline" tone="danger" />}
        title="Everything is erased"
        subtitle="All sales, products, stock, activities and staff records, for good."
      />
      <ListRow
        leading={<IconTile icon="calendar-clock-outline" tone="warning" />}
        title="After 30 days"
        subtitle="Until then the company keeps working, and you can cancel."
      />
      <ListRow
        leading={<IconTile icon="account-group-outline" />}
        title="Your staff are told"
        subtitle="They keep their own accounts."
      />
    </RowGroup>
  );
}

function ScheduleDeletion({company}) {
  const scheduleDeletion = useDeletionMutation(scheduleCompanyDeletion);
  const form = useForm({defaultValues: {name: '', password: ''}});
  const submission = useFormSubmit(form, ({name, password}) =>
    scheduleDeletion.mutateAsync({name, password: password || null}),
  );
  return (
    <Screen
      isNarrow
      header={<ScreenHeader title={TITLE} />}
      footer={<SubmitButton label="Delete in 30 days" variant="danger" submission={submission} />}>
      <OfflineNotice activity="Deleting the company" />
      <Consequences />
      <FormTextField
        form={form}
        name="name"
        nextName="password"
        label="Company name"
        hint={`Type “${company.name}” to confirm.`}
        autoComplete="off"
        autoCorrect={false}
        validate={requireText(`Type “${company.name}” to confirm.`)}
      />
      <IdentityField form={form} />
    </Screen>
  );
}

function ScheduledDeletion({company}) {
  const {formatInstant} = useFormatters();
  const cancelDeletion = useDeletionMutation(cancelCompanyDeletion);
  const keepCompany = () =>
    cancelDeletion.mutateAsync().then(
      () => showToast('Deletion cancelled'),
      () => {},
    );
  const footer = (
    <>
      <ErrorNotice error={cancelDeletion.error} onRetry={keepCompany} />
      <Button label="Cancel deletion" isLoading={cancelDeletion.isPending} onPress={keepCompany} />
    </>
  );
  return (
    <Screen isNarrow header={<ScreenHeader title={TITLE} />} footer={footer}>
      <OfflineNotice activity="Cancelling" />
      <Card gap="md">
        <Text variant="heading">{company.name} is going to be deleted</Text>
        <Deadline
          dueAt={company.deletionDueAt}
          caption={`Will be erased on ${formatInstant(company.deletionDueAt, 'date')}`}
        />
      </Card>
      <Consequences />
    </Screen>
  );
}

export function CompanyDeletionScreen() {
  const {company} = useMembership();
  return company.deletionDueAt ? (
    <ScheduledDeletion company={company} />
  ) : (
    <ScheduleDeletion company={company} />
  );
}
