import {NO_FILTERS} from './saleFilters';
import {SalesHistory} from './SalesHistory';
import {parseLocalDate} from '../../../utils/dates';

/** The sales behind a figure: the history as an inner screen, starting from the filters in the route. */
export function SaleListScreen({route}) {
  const {from, to, storeId = null, payment = null, channel = null, status = null} = route.params ?? {};
  const dates = parseLocalDate(from) && parseLocalDate(to) ? {from, to} : {};
  return (
    <SalesHistory
      initialStoreId={storeId}
      initialFilters={{...NO_FILTERS, ...dates, payment, channel, status}}
    />
  );
}
