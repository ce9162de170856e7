import {IconTile, ListRow, StatusBadge} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {formatLocalDate, getLocalDate} from '../../../utils/dates';
import {describeShift} from '../../../utils/shifts';
import {joinParts} from '../../../utils/text';

export function OwnShiftRow({shift}) {
  const {company, storeId} = useMembership();
  const today = useToday();
  const date = getLocalDate(shift.start, company);
  return (
    <ListRow
      leading={<IconTile icon="calendar-clock-outline" />}
      title={formatLocalDate(date, 'longDay')}
      subtitle={joinParts([describeShift(shift, company), shift.storeId !== storeId && shift.storeName])}
      trailing={date === today && <StatusBadge label="Today" tone="primary" />}
    />
  );
}
