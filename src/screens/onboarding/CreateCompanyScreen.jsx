import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';

import {QueryFallback, SubmitButton} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useCreateCompany, useLocaleOptions} from '../../services/api/companies';
import {CompanyFields} from '../common/CompanyFields';
import {FormSkeleton} from '../common/Skeletons';
import {WelcomeFrame} from '../common/WelcomeFrame';

function findDeviceTimezone(timezones) {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  return (
    timezones.find(({name}) => name === timeZone) ?? timezones.find(({aliases}) => aliases.includes(timeZone))
  );
}

function CompanyForm({localeOptions}) {
  const {preferences} = useAppStore();
  const createCompany = useCreateCompany();
  // A retry sends the same id, so a lost response cannot create a second company.
  const [companyId] = useState(() => createUuid());
  const [timezone] = useState(() => findDeviceTimezone(localeOptions.timezones));
  const form = useForm({
    defaultValues: {
      name: '',
      currency: timezone?.currency ?? '',
      timezone: timezone?.name ?? '',
      payPeriod: 'monthly',
    },
  });
  const submission = useFormSubmit(form, async values => {
    await createCompany.mutateAsync({id: companyId, ...values});
    preferences.selectCompany(companyId);
  });

  return (
    <>
      <CompanyFields form={form} localeOptions={localeOptions} />
      <SubmitButton label="Create Company" submission={submission} />
    </>
  );
}

export function CreateCompanyScreen({navigation}) {
  const localeQuery = useLocaleOptions();
  return (
    <WelcomeFrame
      title="Set up your shop"
      subtitle="We’ll add your first store for you."
      onBack={() => navigation.goBack()}>
      {localeQuery.data ? (
        <CompanyForm localeOptions={localeQuery.data} />
      ) : (
        <QueryFallback query={localeQuery} skeleton={<FormSkeleton />} />
      )}
    </WelcomeFrame>
  );
}
