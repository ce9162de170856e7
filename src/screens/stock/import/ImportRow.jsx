import {IMPORT_FIELD_LABELS} from './importFields';
import {IconTile, ListRow, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatCount, joinParts} from '../../../utils/text';

export const ROW_ACTIONS = {
  refused: {title: 'Left out', icon: 'alert-circle-outline', tone: 'danger'},
  changed: {title: 'Changed', icon: 'pencil-outline', tone: 'primary'},
  new: {title: 'New', icon: 'plus', tone: 'success'},
};

export function ImportRow({row: {rowNumber, action, name, sku, price, stock, changes, messages}}) {
  const {formatMoney} = useFormatters();

  function formatValue(field, value) {
    if (typeof value === 'boolean') {
      return value ? 'yes' : 'no';
    }
    return field === 'price' || field === 'cost' ? formatMoney(value) : (value ?? 'none');
  }

  const newValues =
    action === 'new'
      ? [formatMoney(price), stock === null ? 'stock not tracked' : `${formatCount(stock)} in stock`]
      : [];
  return (
    <ListRow
      leading={<IconTile icon={ROW_ACTIONS[action].icon} tone={ROW_ACTIONS[action].tone} />}
      title={name || 'No name'}
      subtitle={joinParts([`Row ${rowNumber}`, sku, ...newValues])}>
      {changes.map(({field, oldValue, newValue}) => (
        <Text
          key={field}
          variant="caption"
          color="heading">{`${IMPORT_FIELD_LABELS[field]}: ${formatValue(field, oldValue)} → ${formatValue(field, newValue)}`}</Text>
      ))}
      {messages.map(message => (
        <Text key={message} variant="caption" color={action === 'refused' ? 'danger' : 'warning'}>
          {message}
        </Text>
      ))}
    </ListRow>
  );
}
