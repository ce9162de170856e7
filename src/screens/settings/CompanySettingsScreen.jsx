import {useForm, useWatch} from 'react-hook-form';

import {
  Button,
  Card,
  DateField,
  DiscardGuard,
  FormField,
  Notice,
  QueryFallback,
  Screen,
  ScreenHeader,
  showToast,
  SubmitButton,
} from '../../components';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useMembership} from '../../hooks/useWorkspace';
import {useLocaleOptions, useUpdateCompany} from '../../services/api/companies';
import {useLayout} from '../../theme';
import {CompanyFields} from '../common/CompanyFields';
import {OfflineNotice} from '../common/ConnectionBanner';
import {FormSkeleton} from '../common/Skeletons';

export function CompanySettingsScreen({navigation}) {
  const {name, currency, timezone, payPeriod, payPeriodAnchorDate} = useMembership().company;
  const {isDesktop} = useLayout();
  const localeQuery = useLocaleOptions();
  const updateCompany = useUpdateCompany();
  const form = useForm({defaultValues: {name, currency, timezone, payPeriod, payPeriodAnchorDate}});
  const isBiweekly = useWatch({control: form.control, name: 'payPeriod'}) === 'biweekly';
  const submission = useFormSubmit(form, async values => {
    await updateCompany.mutateAsync({
      ...values,
      payPeriodAnchorDate: isBiweekly ? values.payPeriodAnchorDate : null,
    });
    showToast('Company saved');
  });
  const {dirtyFields} = form.formState;
  const saveButton = localeQuery.data && <SubmitButton label="Save" submission={submission} />;

  return (
    <Screen isNarrow header={<ScreenHeader title="Company" />} footer={!isDesktop && saveButton}>
      <OfflineNotice activity="Changing the company" />
      {localeQuery.data ? (
        <Card gap="lg">
          <CompanyFields form={form} localeOptions={localeQuery.data} />
          {isBiweekly && (
            <FormField
              form={form}
              name="payPeriodAnchorDate"
              component={DateField}
              label="A pay period starts on"
              placeholder="This week’s Monday"
            />
          )}
          {(dirtyFields.payPeriod || (isBiweekly && dirtyFields.payPeriodAnchorDate)) && (
            <Notice
              tone="warning"
              message="Finalize ended pay periods first"
              detail="Every period that isn’t final gets new dates and is calculated again, past ones too."
            />
          )}
          {isDesktop && saveButton}
        </Card>
      ) : (
        <QueryFallback query={localeQuery} skeleton={<FormSkeleton />} />
      )}
      <Button
        label="Delete company"
        icon="trash-can-outline"
        variant="destructive"
        onPress={() => navigation.navigate('CompanyDeletion')}
      />
      <DiscardGuard hasEdits={form.formState.isDirty} isSaved={updateCompany.isSuccess} />
    </Screen>
  );
}
