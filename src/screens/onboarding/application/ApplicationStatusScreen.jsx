import {useNavigation} from '@react-navigation/native';

import {
  ActionSheet,
  Button,
  DetailRow,
  EmptyView,
  IconTile,
  Notice,
  QueryFallback,
  RowGroup,
  Screen,
  ScreenHeader,
  SheetButton,
  showToast,
  Stack,
  StatusBadge,
  Text,
} from '../../../components';
import {useAppStore} from '../../../hooks/useAppStore';
import {useAccount} from '../../../services/api/account';
import {useOwnApplications, useWithdrawApplication} from '../../../services/api/applications';
import {spacing, useLayout} from '../../../theme';
import {formatLocalDate} from '../../../utils/dates';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {APPLICATION_BADGES, describePosition} from '../../common/hiringLabels';
import {DetailSkeleton} from '../../common/Skeletons';

const STATUS_SUMMARIES = {
  submitted: {
    icon: 'timer-sand',
    tone: 'indigo',
    title: 'Application sent',
    message: 'This page updates as soon as the owner decides.',
  },
  rejected: {
    icon: 'file-alert-outline',
    tone: 'warning',
    title: 'Not approved',
    message: 'You can correct your application and send it again.',
  },
  closed: {
    icon: 'account-off-outline',
    tone: 'indigo',
    title: 'Application closed',
    message: 'The owner is deleting your details. To apply again, withdraw it and ask for a new invite.',
  },
};

function WithdrawSheet({application, onWithdrawn, onClose}) {
  const withdrawApplication = useWithdrawApplication();
  return (
    <ActionSheet
      title="Withdraw your application?"
      message={`Your details and ID photo are erased from ${application.companyName}. To apply again you’ll need a new invite.`}
      confirmLabel="Withdraw"
      onConfirm={() => withdrawApplication.mutateAsync({applicationId: application.id}).then(onWithdrawn)}
      onClose={onClose}
    />
  );
}

/** Shown when the user has no open application to `companyId`: it was approved, or it no longer exists. */
function ClosedApplicationView({companyId}) {
  const {preferences} = useAppStore();
  const navigation = useNavigation();
  const {data: account, isFetching} = useAccount();
  const membership = account.memberships.find(({company}) => company.id === companyId);

  function openCompany() {
    navigation.popToTop();
    preferences.selectCompany(companyId);
  }

  // After an approval, the application can leave its list before the membership arrives.
  if (!membership && isFetching) {
    return <DetailSkeleton />;
  }
  if (!membership) {
    return (
      <EmptyView
        icon="file-outline"
        title="No open application"
        message="To apply, ask the owner for an invite code."
      />
    );
  }
  return (
    <EmptyView
      icon="check-bold"
      tone="success"
      title="You’re hired"
      message={`Welcome to ${membership.company.name}.`}>
      <Button label="Open company" onPress={openCompany} />
    </EmptyView>
  );
}

export function ApplicationStatusScreen({navigation, route}) {
  const {companyId} = route.params;
  const {isDesktop} = useLayout();
  const query = useOwnApplications();
  const accountQuery = useAccount();
  const refreshStatus = () => Promise.all([query.refetch(), accountQuery.refetch()]);
  const application = query.data?.find(other => other.companyId === companyId);
  const header = (
    <ScreenHeader title="Your application">
      {application && <StatusBadge {...APPLICATION_BADGES[application.status]} />}
    </ScreenHeader>
  );
  if (!application) {
    return (
      <Screen isNarrow header={header}>
        {query.data ? (
          <ClosedApplicationView companyId={companyId} />
        ) : (
          <QueryFallback query={query} skeleton={<DetailSkeleton />} />
        )}
      </Screen>
    );
  }

  function finishWithdrawal() {
    showToast('Application withdrawn');
    navigation.goBack();
  }

  const status = application.isHidden ? 'closed' : application.status;
  const {icon, tone, title, message} = STATUS_SUMMARIES[status];
  const correctionButton = status === 'rejected' && (
    <Button
      label="Correct and resend"
      onPress={() => navigation.navigate('ApplicationCorrection', {companyId})}
    />
  );
  const withdrawalButton = (
    <SheetButton
      label="Withdraw application"
      variant="destructive"
      renderSheet={closeSheet => (
        <WithdrawSheet application={application} onWithdrawn={finishWithdrawal} onClose={closeSheet} />
      )}
    />
  );

  return (
    <Screen isNarrow header={header} footer={!isDesktop && correctionButton} onRefresh={refreshStatus}>
      <OfflineNotice activity="Checking for a decision" />
      <Stack gap="sm" align="center" role="status" aria-live="polite" style={{paddingVertical: spacing.md}}>
        <IconTile icon={icon} tone={tone} size={72} />
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      {application.rejectReason && (
        <Notice tone="warning" message="What the owner said" detail={application.rejectReason} />
      )}
      {!application.isHidden && (
        <RowGroup>
          <DetailRow label="Company" value={application.companyName} />
          <DetailRow label="Job" value={describePosition(application)} />
          <DetailRow label="Start date" value={formatLocalDate(application.startDate)} />
          <DetailRow label="Name" value={application.fullName} />
          <DetailRow label="Phone" value={application.phone} />
          <DetailRow label="ID number" value={application.idNumber} />
          <DetailRow label="Bank account" value={application.bankAccount} />
        </RowGroup>
      )}
      {isDesktop && correctionButton}
      {withdrawalButton}
    </Screen>
  );
}
