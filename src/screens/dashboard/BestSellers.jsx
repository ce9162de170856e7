import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Panel} from './Panel';
import {useChargesTax} from './useChargesTax';
import {ProgressBar, Row, RowFrame, Stack, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';
import {calculatePercent} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {ProductImage} from '../common/ProductImage';

export function BestSellers({products}) {
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const chargesTax = useChargesTax();
  return (
    <Panel
      title="Best sellers"
      action={chargesTax && <Text variant="caption">Without tax</Text>}
      isEmpty={products.length === 0}
      emptyMessage="Nothing has sold in this period yet.">
      <Stack style={styles.list}>
        {products.map(product => (
          <RowFrame
            key={product.productId}
            onPress={() => navigation.navigate('Product', {productId: product.productId})}
            style={styles.row}>
            <ProductImage product={product} />
            <Stack flex={1} gap="xs">
              <Row canWrap style={styles.texts}>
                <Text color="heading" numberOfLines={2}>
                  {product.name}
                </Text>
                <Row canWrap justify="space-between" style={styles.amounts}>
                  <Text variant="caption" isTabular>
                    ×{formatCount(product.qty)}
                  </Text>
                  <Text variant="strong" isTabular>
                    {formatMoney(product.total)}
                  </Text>
                </Row>
              </Row>
              <ProgressBar progress={calculatePercent(product.total, products[0].total) / 100} />
            </Stack>
          </RowFrame>
        ))}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: {paddingVertical: spacing.sm},
  row: {paddingVertical: spacing.sm},
  texts: {columnGap: spacing.sm},
  amounts: {flexGrow: 1, flexShrink: 1, columnGap: spacing.sm},
});
