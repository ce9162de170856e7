import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {encodeLinesParam} from './adjustment/linesParam';
import {useWarehouseParam, WarehousePicker} from './WarehousePicker';
import {
  Button,
  CardList,
  Columns,
  EmptyView,
  Field,
  Icon,
  ListRow,
  QueryFallback,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '../../components';
import {useSellingStore} from '../../hooks/useSellingStore';
import {useMembership} from '../../hooks/useWorkspace';
import {useReorderList} from '../../services/api/stock';
import {formatCount, formatPlural} from '../../utils/text';
import {ConnectionBanner} from '../common/ConnectionBanner';
import {useShareText} from '../common/useShareText';

// The Receive form renders all of its lines at once, and they are part of its URL.
const MAX_RECEIVE_LINES = 100;
const COVER_OPTIONS = [7, 14, 30].map(days => ({value: days, label: formatPlural(days, 'day')}));

function describeStock({qty, daysLeft}) {
  if (qty <= 0) {
    return 'Out of stock';
  }
  if (daysLeft === null) {
    return `${formatCount(qty)} left · no recent sales`;
  }
  const duration = daysLeft === 0 ? 'less than a day' : `about ${formatPlural(daysLeft, 'day')}`;
  return `${formatCount(qty)} left · ${duration}`;
}

export const ReorderScreen = observer(function ReorderScreen({navigation}) {
  const {company} = useMembership();
  const sellingStore = useSellingStore();
  const shareText = useShareText('Order');
  const warehouseId = useWarehouseParam() ?? sellingStore.warehouseId;
  const [coverDays, setCoverDays] = useState(14);
  const [excludedIds, setExcludedIds] = useState([]);
  const query = useReorderList({warehouseId, coverDays});
  const chosenItems = query.data?.filter(item => !excludedIds.includes(item.id)) ?? [];

  function shareOrder() {
    const title = `Order for ${company.name}`;
    shareText({
      title,
      text: [
        title,
        '',
        ...chosenItems.map(({suggestedQty, name, sku}) => `${suggestedQty} × ${name} (${sku})`),
      ].join('\n'),
    });
  }

  function renderRow(item) {
    const isChosen = !excludedIds.includes(item.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChosen}
        leading={
          isChosen ? (
            <Icon name="checkbox-marked" color="primary" />
          ) : (
            <Icon name="checkbox-blank-outline" color="textMuted" />
          )
        }
        title={item.name}
        subtitle={describeStock(item)}
        trailing={<Text variant="strong" isTabular>{`Order ${formatCount(item.suggestedQty)}`}</Text>}
        onPress={() =>
          setExcludedIds(isChosen ? [...excludedIds, item.id] : excludedIds.filter(id => id !== item.id))
        }
      />
    );
  }

  const header = (
    <>
      <ScreenHeader title="Reorder" eyebrow={<WarehousePicker warehouseId={warehouseId} isRequired />} />
      <ConnectionBanner />
    </>
  );
  const coverField = (
    <Field label="Order enough for">
      <SegmentedControl
        label="Order enough for"
        options={COVER_OPTIONS}
        value={coverDays}
        onChange={setCoverDays}
      />
    </Field>
  );
  const lines = encodeLinesParam(
    chosenItems.slice(0, MAX_RECEIVE_LINES).map(({id, suggestedQty}) => ({productId: id, qty: suggestedQty})),
  );
  const footer = chosenItems.length > 0 && (
    <Columns>
      <Button label="Share list" icon="share-variant-outline" variant="secondary" onPress={shareOrder} />
      <Button
        label={
          chosenItems.length > MAX_RECEIVE_LINES
            ? `Receive top ${MAX_RECEIVE_LINES}`
            : `Receive ${formatCount(chosenItems.length)}`
        }
        icon="truck-outline"
        onPress={() => navigation.navigate('Adjustment', {kind: 'receive', warehouseId, lines})}
      />
    </Columns>
  );
  const emptyView = (
    <EmptyView
      icon="check-circle-outline"
      tone="success"
      title="Nothing to reorder"
      message={`At the pace of the last four weeks, your stock lasts ${formatPlural(coverDays, 'day')}.`}
    />
  );

  return (
    <Screen isNarrow hasOwnList header={header} footer={footer}>
      <CardList
        header={coverField}
        items={query.data ?? []}
        renderRow={renderRow}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
});
