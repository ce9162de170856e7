import {useNavigation} from '@react-navigation/native';

import {BalanceCard} from './BalanceCard';
import {LeaveActions} from './LeaveActions';
import {formatDays, LEAVE_BADGES, LEAVE_TYPES} from './leaveLabels';
import {
  Avatar,
  DetailRow,
  IconTile,
  ListRow,
  Notice,
  QueryFallback,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  StatusBadge,
} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useMembership, usePermission} from '../../../hooks/useWorkspace';
import {useLeaveRequest} from '../../../services/api/leave';
import {formatDateRange, formatLocalDate, formatShortDateRange, getLocalDate} from '../../../utils/dates';
import {getAccessibleData} from '../../../utils/queries';
import {formatTimeRange} from '../../../utils/shifts';
import {joinParts} from '../../../utils/text';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {DetailSkeleton} from '../../common/Skeletons';
import {PersonHeader} from '../PersonHeader';

function ClashingShifts({shifts}) {
  const navigation = useNavigation();
  const {company} = useMembership();
  const canSchedule = usePermission('manage_time');
  return (
    <Section title="Shifts on these days">
      <RowGroup>
        {shifts.map(shift => {
          const date = getLocalDate(shift.start, company);
          return (
            <ListRow
              key={shift.id}
              leading={<IconTile icon="calendar-alert-outline" tone="warning" />}
              title={formatLocalDate(date, 'longDay')}
              subtitle={joinParts([formatTimeRange(shift, company), !shift.published && 'Draft'])}
              onPress={
                canSchedule
                  ? () => navigation.navigate('Schedule', {storeId: shift.storeId, date})
                  : undefined
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function OtherAbsences({absences}) {
  const today = useToday();
  return (
    <Section title="Who else is away">
      <RowGroup>
        {absences.map(({id, employeeName, from, to, status}) => (
          <ListRow
            key={id}
            leading={<Avatar name={employeeName} />}
            title={employeeName}
            subtitle={formatShortDateRange(from, to, today)}
            trailing={<StatusBadge {...LEAVE_BADGES[status]} />}
          />
        ))}
        {absences.length === 0 && (
          <ListRow leading={<IconTile icon="check" tone="success" />} title="Nobody from their store" />
        )}
      </RowGroup>
    </Section>
  );
}

function LeaveDetails({request}) {
  const isActive = request.status === 'pending' || request.status === 'approved';
  return (
    <>
      <PersonHeader
        person={{fullName: request.employeeName}}
        subtitle={`${LEAVE_TYPES[request.type].label} leave`}
      />
      {request.rejectReason && (
        <Notice
          tone="danger"
          icon="close-circle-outline"
          message="Why it was rejected"
          detail={request.rejectReason}
        />
      )}
      <RowGroup>
        <DetailRow label="Dates" value={formatDateRange(request.from, request.to)} />
        <DetailRow label="Working days" value={request.halfDay ? 'Half a day' : formatDays(request.days)} />
        {request.reason && <DetailRow label="Reason" value={request.reason} />}
        {request.decidedByName && <DetailRow label="Decided by" value={request.decidedByName} />}
      </RowGroup>
      {request.type === 'annual' &&
        request.balances.map(balance => <BalanceCard key={balance.year} balance={balance} />)}
      {isActive && request.clashingShifts.length > 0 && <ClashingShifts shifts={request.clashingShifts} />}
      {request.canDecide && <OtherAbsences absences={request.otherAbsences} />}
    </>
  );
}

export function LeaveRequestScreen({route}) {
  const {employeeId} = useMembership();
  const query = useLeaveRequest(route.params.leaveId);
  const request = getAccessibleData(query);
  const canCancel = request?.status === 'pending' && request.employeeId === employeeId;
  const header = (
    <>
      <ScreenHeader title="Leave request">
        {request && <StatusBadge {...LEAVE_BADGES[request.status]} />}
      </ScreenHeader>
      <ConnectionBanner />
    </>
  );
  return (
    <Screen
      isNarrow
      header={header}
      footer={(canCancel || request?.canDecide) && <LeaveActions request={request} canCancel={canCancel} />}
      onRefresh={query.refetch}>
      {request ? (
        <LeaveDetails request={request} />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
