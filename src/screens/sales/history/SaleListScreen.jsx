import {CHOICE_FILTERS, NO_FILTERS} from './saleFilters';
import {SalesHistory} from './SalesHistory';
import {useMembership} from '../../../hooks/useWorkspace';
import {parseRange} from '../../../utils/dateRanges';

/** The sales behind a figure: the history as an inner screen, starting from the filters in the route. */
export function SaleListScreen({route: {params = {}}}) {
  const storeIds = useMembership().stores.map(store => store.id);
  const parseParam = (name, allowedValues) => (allowedValues.includes(params[name]) ? params[name] : null);
  const choices = CHOICE_FILTERS.map(({name, labelsByValue}) => [
    name,
    parseParam(name, Object.keys(labelsByValue)),
  ]);
  return (
    <SalesHistory
      key={JSON.stringify(params)}
      initialStoreId={parseParam('storeId', storeIds)}
      initialFilters={{
        ...NO_FILTERS,
        ...parseRange(params),
        ...Object.fromEntries(choices),
      }}
    />
  );
}
