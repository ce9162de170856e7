import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {IconTile, ListRow, RowGroup, Section, Text, TextButton} from '../../components';
import {formatCount} from '../../utils/text';

const COLLAPSED_COUNT = 3;

/** Levels that queued sales took below zero. Each leads to a count. A cashier receives no `alerts`. */
export function NegativeStockAlerts({alerts = []}) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (alerts.length === 0) {
    return null;
  }
  const toggle = alerts.length > COLLAPSED_COUNT && (
    <TextButton label={isExpanded ? 'Show fewer' : 'Show all'} onPress={() => setIsExpanded(!isExpanded)} />
  );
  return (
    <Section title="Stock below zero" action={toggle}>
      <RowGroup>
        {alerts
          .slice(0, isExpanded ? undefined : COLLAPSED_COUNT)
          .map(({productId, productName, warehouseId, warehouseName, qty}) => (
            <ListRow
              key={productId + warehouseId}
              leading={<IconTile icon="alert-circle-outline" tone="danger" />}
              title={productName}
              subtitle={`${formatCount(-qty)} more sold than were in stock · ${warehouseName}`}
              trailing={
                <Text variant="label" color="primary">
                  Count
                </Text>
              }
              onPress={() => navigation.navigate('Adjustment', {kind: 'count', productId, warehouseId})}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
