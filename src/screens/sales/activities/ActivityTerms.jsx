import {DetailRow, RowGroup} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {formatCount} from '../../../utils/text';

const NOT_SET = 'Not set';

export function ActivityTerms({activity: {start, end, cap, storeId}}) {
  const {formatInstant} = useFormatters();
  const {stores} = useMembership();
  return (
    <RowGroup>
      <DetailRow label="Starts" value={start ? formatInstant(start, 'dateAndTime') : NOT_SET} />
      <DetailRow label="Ends" value={end ? formatInstant(end, 'dateAndTime') : NOT_SET} />
      <DetailRow label="Quantity cap" value={cap ? formatCount(cap) : NOT_SET} />
      <DetailRow label="Sold from" value={stores.find(store => store.id === storeId)?.name} />
    </RowGroup>
  );
}
