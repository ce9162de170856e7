import {useIsFocused} from '@react-navigation/native';

import {Card, Figure, Row, Skeleton, Stack, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useStockValue} from '../../services/api/stock';
import {formatCount} from '../../utils/text';

export function StockValueCard({warehouseId}) {
  const {formatMoney} = useFormatters();
  const {data, error} = useStockValue({warehouseId}, {enabled: useIsFocused()});
  const figures = [
    {label: 'Value at cost', text: data && formatMoney(data.costValue), flex: 3},
    {label: 'At retail', text: data && formatMoney(data.retailValue), flex: 3},
    {label: 'Units', text: data && formatCount(data.unitCount), flex: 2},
  ];
  return (
    <Card justify="center" style={{flexGrow: 1}}>
      <Row gap="md" align="flex-start">
        {figures.map(({label, text, flex}) => (
          <Stack
            key={label}
            flex={flex}
            accessible
            role="group"
            aria-label={`${label}: ${text ?? 'not loaded'}`}>
            <Text variant="caption">{label}</Text>
            {text || error ? (
              <Figure variant="heading">{text ?? '–'}</Figure>
            ) : (
              <Skeleton width="70%" height={22} />
            )}
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
