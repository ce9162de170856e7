import {computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';

import {CountBadge, Figure, showToast, StatusBadge, Text, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {createStyles, radii, spacing} from '../../../theme';
import {formatCount} from '../../../utils/text';
import {ProductImage} from '../../common/ProductImage';

export const TILE_MARGIN = 6;
// The characters of a price that fit the narrowest tile. Tiles widen with the font scale.
const FITTING_PRICE_LENGTH = 9;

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
  const styles = useStyles();
  if (text.length <= FITTING_PRICE_LENGTH) {
    return <Text isTabular>{text}</Text>;
  }
  return (
    <View style={styles.longPrice}>
      <Figure variant="body">{text}</Figure>
    </View>
  );
}

/**
 * Observes only its own cart line, so a cart change renders one tile again and not the grid.
 * With `isRow`, a small picture is beside the texts.
 */
export const ProductTile = observer(function ProductTile({product, store, isRow}) {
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
      style={[styles.tile, isRow && styles.rowTile, cartQty > 0 && styles.selectedTile]}>
      <ProductImage product={product} height={isRow ? 56 : 88} width={isRow ? 56 : '100%'} />
      <View style={[styles.texts, isRow && styles.rowTexts]}>
        <Text variant="strong" numberOfLines={isRow ? 4 : 2}>
          {product.name}
        </Text>
        <View style={styles.priceRow}>
          <Price text={price} />
          {stock?.tone ? <StatusBadge {...stock} /> : <Text variant="caption">{stock?.label}</Text>}
        </View>
      </View>
      <CountBadge count={cartQty} size={26} style={isRow ? styles.rowBadge : styles.badge} />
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
  rowTile: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.md},
  texts: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  rowTexts: {flexBasis: 0, paddingTop: spacing.xs},
  priceRow: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  longPrice: {width: '100%'},
  rowBadge: {position: 'absolute', top: 6, left: 6},
  badge: {position: 'absolute', top: spacing.md, right: spacing.md},
}));
