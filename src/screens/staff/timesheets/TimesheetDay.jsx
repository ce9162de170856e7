import {describePeriodTimes, REVIEW_LABELS} from './periodLabels';
import {Icon, IconButton, ListRow, Row, RowFrame, Stack, StatusBadge, Text} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {formatLocalDate, formatMinutes} from '../../../utils/dates';
import {formatTimeRange} from '../../../utils/shifts';
import {joinParts} from '../../../utils/text';
import {LEAVE_TYPES} from '../leave/leaveLabels';

function selectBadge({status, isCorrected, isQueued}) {
  if (status in REVIEW_LABELS) {
    return {label: REVIEW_LABELS[status], tone: 'danger'};
  }
  if (status === 'running') {
    return {label: 'Working now', tone: 'success'};
  }
  return (isCorrected && {label: 'Checked', tone: 'indigo'}) || (isQueued && {label: 'Clocked offline'});
}

function PeriodRow({period, onPress}) {
  const {company} = useMembership();
  const badge = selectBadge(period);
  return (
    <RowFrame onPress={onPress}>
      <Icon name="clock-outline" size={18} color="textMuted" />
      <Row canWrap flex={1} gap="sm">
        <Text isTabular>{describePeriodTimes(period, company)}</Text>
        {badge && <StatusBadge {...badge} />}
      </Row>
      {onPress && <Icon name="pencil-outline" size={18} color="primary" />}
    </RowFrame>
  );
}

/** One date's clocked time beside its shifts. `onCorrect(period)` is given to those who may change it. */
export function TimesheetDay({day, onCorrect}) {
  const {company} = useMembership();
  const today = useToday();
  const {date, shifts, periods, leaveType, workedMinutes, overtimeMinutes, breakMinutes} = day;
  const isMissedShift = date < today && shifts.length > 0 && periods.length === 0 && !leaveType;
  const subtitle = joinParts([
    leaveType && `${LEAVE_TYPES[leaveType].label} leave`,
    shifts.length > 0 && `Shift ${shifts.map(shift => formatTimeRange(shift, company)).join(', ')}`,
    breakMinutes > 0 && `${formatMinutes(breakMinutes)} break`,
    overtimeMinutes > 0 && `${formatMinutes(overtimeMinutes)} overtime`,
  ]);
  const trailing = (
    <Row gap="xs">
      {isMissedShift && <StatusBadge label="Not clocked" tone="warning" />}
      {workedMinutes > 0 && (
        <Text variant="strong" isTabular>
          {formatMinutes(workedMinutes)}
        </Text>
      )}
      {onCorrect && date <= today && (
        <IconButton
          icon="plus"
          variant="plain"
          label={`Add time on ${formatLocalDate(date, 'weekday')}`}
          onPress={() => onCorrect(undefined)}
        />
      )}
    </Row>
  );
  return (
    <Stack>
      <ListRow
        title={formatLocalDate(date, 'weekdayAndDay')}
        subtitle={subtitle || 'No shift'}
        trailing={trailing}
        style={[periods.length > 0 && {paddingBottom: 0}, onCorrect && {paddingEnd: 3}]}
      />
      {periods.map(period => (
        <PeriodRow key={period.id} period={period} onPress={onCorrect && (() => onCorrect(period))} />
      ))}
    </Stack>
  );
}
