import {useIsFocused, useNavigation} from '@react-navigation/native';

import {Card, FigureRow, Row, TextButton} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useStockValue} from '../../services/api/stock';
import {formatCount} from '../../utils/text';

export function StockValueCard({warehouseId}) {
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const {data, error} = useStockValue({warehouseId}, {enabled: useIsFocused()});
  const figures = [
    {label: 'Value at cost', text: data && formatMoney(data.costValue)},
    {label: 'At retail', text: data && formatMoney(data.retailValue)},
    {label: 'Units', text: data && formatCount(data.unitCount)},
  ];
  return (
    <Card gap="md" justify="center" style={{flexGrow: 1}}>
      <FigureRow figures={figures} hasFailed={Boolean(error)} />
      <Row>
        <TextButton
          label="See what to reorder"
          onPress={() => navigation.navigate('Reorder', {warehouseId})}
        />
      </Row>
    </Card>
  );
}
