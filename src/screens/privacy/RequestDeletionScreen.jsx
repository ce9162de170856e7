import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {HeldDataSections, sumHeldData} from './HeldDataSections';
import {
  Button,
  EmptyView,
  Notice,
  QueryFallback,
  Screen,
  ScreenHeader,
  showToast,
  SubmitButton,
  Text,
} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useMembership} from '../../hooks/useWorkspace';
import {useAccount} from '../../services/api/account';
import {requestAccountDeletion, useDataSummary} from '../../services/api/privacy';
import {useApiMutation} from '../../services/api/useApiMutation';
import {formatMinutes} from '../../utils/dates';
import {OfflineNotice} from '../common/ConnectionBanner';
import {IdentityField} from '../common/IdentityField';

function SoleOwnerView({companyId, companyName}) {
  const navigation = useNavigation();
  const {preferences} = useAppStore();
  const isOpenCompany = useMembership()?.company.id === companyId;
  return (
    <EmptyView
      icon="key-outline"
      tone="warning"
      title="First, decide about your company"
      message={`You’re the only owner of ${companyName}. Hand it over to a member, or delete it.`}>
      {isOpenCompany ? (
        <>
          <Button label="Choose a new owner" onPress={() => navigation.navigate('Team')} />
          <Button
            label="Delete the company"
            variant="destructive"
            onPress={() => navigation.navigate('CompanyDeletion')}
          />
        </>
      ) : (
        <Button label="Open that company" onPress={() => preferences.selectCompany(companyId)} />
      )}
    </EmptyView>
  );
}

function describeConsequence(companies) {
  if (companies.length === 0) {
    return 'No company holds data about you, so your account is erased right away. This can’t be undone.';
  }
  const immediateEffect = companies.some(company => company.role)
    ? 'You lose access to your companies'
    : 'Your application is closed';
  return `${immediateEffect} right away, and your data is erased within 30 days. You can cancel until then, unless an owner erases it sooner.`;
}

export function RequestDeletionScreen() {
  const {session} = useAppStore();
  const accountQuery = useAccount();
  const query = useDataSummary();
  const requestDeletion = useApiMutation(requestAccountDeletion);
  const form = useForm({defaultValues: {password: ''}});
  const submission = useFormSubmit(form, async ({password}) => {
    const {status} = await requestDeletion.mutateAsync({password: password || null});
    if (status === 'done') {
      await session.signOut();
      showToast('Your account has been deleted');
    } else {
      await accountQuery.refetch({throwOnError: true});
    }
  });

  const header = <ScreenHeader title="Delete your data" />;
  const companies = query.data?.companies;
  const soleOwnership = companies?.find(company => company.isSoleOwner);
  if (companies === undefined || soleOwnership) {
    return (
      <Screen isNarrow header={header}>
        {soleOwnership ? <SoleOwnerView {...soleOwnership} /> : <QueryFallback query={query} />}
      </Screen>
    );
  }

  return (
    <Screen
      isNarrow
      header={header}
      footer={<SubmitButton label="Delete my data" variant="danger" submission={submission} />}>
      <OfflineNotice activity="Requesting deletion" />
      <Text>{describeConsequence(companies)}</Text>
      {companies
        .filter(company => company.unpaidMinutes > 0)
        .map(({companyId, companyName, unpaidMinutes}) => (
          <Notice
            key={companyId}
            tone="warning"
            message={`${companyName} hasn’t paid you for ${formatMinutes(unpaidMinutes)} yet`}
            detail="They won’t see your name or bank account after this. You may want to wait for your payslip."
          />
        ))}
      <HeldDataSections heldData={sumHeldData(companies)} erasedTitle="What goes" includesAccount />
      <IdentityField form={form} />
    </Screen>
  );
}
