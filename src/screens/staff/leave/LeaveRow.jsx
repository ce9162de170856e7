import {useNavigation} from '@react-navigation/native';

import {formatDays, LEAVE_BADGES, LEAVE_TYPES} from './leaveLabels';
import {Avatar, IconTile, ListRow, StatusBadge} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {formatShortDateRange} from '../../../utils/dates';

/** A leave request. With `showsPerson` it is laid out for an approver. */
export function LeaveRow({request, showsPerson = false}) {
  const navigation = useNavigation();
  const dates = formatShortDateRange(request.from, request.to, useToday());
  const {label, icon, tone} = LEAVE_TYPES[request.type];
  const badge =
    showsPerson && request.status === 'pending'
      ? {label: 'Leave', tone: 'teal'}
      : LEAVE_BADGES[request.status];
  return (
    <ListRow
      leading={showsPerson ? <Avatar name={request.employeeName} /> : <IconTile icon={icon} tone={tone} />}
      title={showsPerson ? request.employeeName : dates}
      subtitle={`${label} · ${showsPerson ? dates : formatDays(request.days)}`}
      trailing={<StatusBadge {...badge} />}
      onPress={() => navigation.navigate('LeaveRequest', {leaveId: request.id})}
    />
  );
}
