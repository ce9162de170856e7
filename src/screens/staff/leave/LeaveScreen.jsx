import {BalanceCard} from './BalanceCard';
import {LeaveRow} from './LeaveRow';
import {
  Button,
  CardList,
  EmptyView,
  ErrorNotice,
  Notice,
  QueryFallback,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../../components';
import {useMembership, usePermission} from '../../../hooks/useWorkspace';
import {useLeaveBalance, useLeaveRequests} from '../../../services/api/leave';
import {useBadgeCounts} from '../../../services/api/notifications';
import {useLayout} from '../../../theme';
import {formatPlural} from '../../../utils/text';
import {ConnectionBanner} from '../../common/ConnectionBanner';

export function LeaveScreen({navigation}) {
  const {isDesktop} = useLayout();
  const canDecide = usePermission('manage_time');
  const balanceQuery = useLeaveBalance();
  const query = useLeaveRequests({employeeId: useMembership().employeeId});
  const {pendingLeaveCount} = useBadgeCounts();

  const newLeaveButton = (
    <Button
      label="New Leave"
      icon="plus"
      isSmall={isDesktop}
      onPress={() => navigation.navigate('NewLeave')}
    />
  );
  const listHeader = (
    <>
      {canDecide && (
        <Notice
          tone="teal"
          icon="account-check-outline"
          message={
            pendingLeaveCount > 0
              ? `${formatPlural(pendingLeaveCount, 'request')} for you to decide`
              : 'Your team’s leave requests'
          }
          action={{label: 'View', onPress: () => navigation.navigate('Approvals')}}
        />
      )}
      {balanceQuery.data ? (
        <BalanceCard balance={balanceQuery.data} />
      ) : (
        !balanceQuery.error && <Skeleton height={164} />
      )}
      {query.data && !balanceQuery.data && (
        <ErrorNotice error={balanceQuery.error} onRetry={balanceQuery.refetch} />
      )}
    </>
  );
  const emptyView = (
    <EmptyView
      icon="beach"
      tone="teal"
      sideIcons={['calendar-blank-outline', 'white-balance-sunny']}
      title="No leave yet"
      message="Ask for days off here, and follow the answer."
    />
  );

  return (
    <Screen
      isNarrow
      hasOwnList
      header={
        <>
          <ScreenHeader title="Your leave">{isDesktop && newLeaveButton}</ScreenHeader>
          <ConnectionBanner />
        </>
      }
      footer={!isDesktop && newLeaveButton}>
      <CardList
        header={listHeader}
        items={query.data ?? []}
        renderRow={request => <LeaveRow request={request} />}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={() => Promise.all([query.refetch(), balanceQuery.refetch()])}
        pagedQuery={query}
      />
    </Screen>
  );
}
