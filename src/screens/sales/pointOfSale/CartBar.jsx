import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {Icon, Row, Text, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {createStyles, radii, spacing, useLayout} from '../../../theme';
import {formatCount, formatPlural} from '../../../utils/text';

/** The space to leave under the grid, so that its last row can scroll clear of the bar. */
export const CART_BAR_CLEARANCE = 96;

export const CartBar = observer(function CartBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const {cart} = useWorkspace();
  const {isCompact} = useLayout();
  if (cart.isEmpty) {
    return null;
  }
  const itemCount = formatPlural(cart.itemCount, 'item');
  const action = `Check out ${formatMoney(cart.totals.total)}`;

  return (
    <Touchable
      aria-label={`${action}, ${itemCount}`}
      onPress={() => navigation.navigate('Checkout')}
      style={styles.bar}>
      <Row gap="sm">
        <Icon name="cart" color="onFill" />
        <Text variant="strong" color="onFill" maxFontSizeMultiplier={1.4}>
          {isCompact ? formatCount(cart.itemCount) : itemCount}
        </Text>
      </Row>
      <Row gap="xs" flex={1} justify="flex-end">
        <Text variant="heading" color="onFill" align="right" maxFontSizeMultiplier={1.4}>
          {action}
        </Text>
        <Icon name="chevron-right" color="onFill" />
      </Row>
    </Touchable>
  );
});

const useStyles = createStyles(({colors, shadows}) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.primary,
  },
}));
