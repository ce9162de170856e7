import {computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useWindowDimensions} from 'react-native';

import {CountBadge, Figure, Row, showToast, Stack, StatusBadge, Text, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {createStyles, radii, spacing} from '../../../theme';
import {formatCount} from '../../../utils/text';
import {ProductImage} from '../../common/ProductImage';

export const TILE_MARGIN = 6;
// The characters of a price that fit the narrowest tile at the default font size.
const FITTING_PRICE_LENGTH = 11;

function describeStock(product, availableQty) {
  if (!product.trackStock) {
    return null;
  }
  if (availableQty <= 0) {
    return {label: 'Sold out', tone: 'danger'};
  }
  return {
    label: `${formatCount(availableQty)} left`,
    tone: availableQty <= product.lowStockAt ? 'warning' : null,
  };
}

/** A long price gets a line of its own, and shrinks to fit it. */
function Price({text}) {
  if (text.length * useWindowDimensions().fontScale <= FITTING_PRICE_LENGTH) {
    return <Text isTabular>{text}</Text>;
  }
  return (
    <Stack style={{width: '100%'}}>
      <Figure variant="body">{text}</Figure>
    </Stack>
  );
}

/** Observes only its own cart line, so a cart change renders one tile again and not the grid. */
export const ProductTile = observer(function ProductTile({product, store}) {
  const styles = useStyles();
  const {cart, checkout} = useWorkspace();
  const price = useFormatters().formatMoney(product.price);
  const cartQty = cart.getQty(product.id);
  // A computed value, so that a queued sale renders only the tiles of its own products again.
  const stock = describeStock(product, computed(() => checkout.getAvailableQty(product, store)).get());
  const labelParts = [`Add ${product.name}`, price, stock?.label, cartQty > 0 && `${cartQty} in the cart`];

  function addToCart() {
    const refusalMessage = checkout.addToCart(product);
    if (refusalMessage) {
      showToast(refusalMessage, 'warning');
    }
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={addToCart}
      style={[styles.tile, cartQty > 0 && styles.selectedTile]}>
      <ProductImage product={product} height={88} width="100%" />
      <Stack justify="space-between" style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {product.name}
        </Text>
        <Row canWrap justify="space-between" style={styles.priceRow}>
          <Price text={price} />
          {stock?.tone ? <StatusBadge {...stock} /> : <Text variant="caption">{stock?.label}</Text>}
        </Row>
      </Stack>
      <CountBadge count={cartQty} size={26} style={styles.badge} />
    </Touchable>
  );
});

const useStyles = createStyles(({colors, shadows}) => ({
  tile: {
    flexGrow: 1,
    margin: TILE_MARGIN,
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedTile: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  texts: {flexGrow: 1, paddingHorizontal: 6, paddingTop: spacing.sm, paddingBottom: spacing.xs},
  priceRow: {minHeight: 24, columnGap: spacing.xs},
  badge: {position: 'absolute', top: spacing.md, right: spacing.md},
}));
