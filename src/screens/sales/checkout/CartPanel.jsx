import {observer} from 'mobx-react-lite';
import {ScrollView, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CartContents, CompleteSaleButton, EmptyCartView} from './Cart';
import {ClearCartButton} from './ClearCart';
import {CompletedSale, CompletedSaleActions} from './CompletedSale';
import {HoldCartButton} from './HoldCartButton';
import {Row, Section, Stack} from '../../../components';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {breakpoints, createStyles, spacing, useLayout} from '../../../theme';
import {formatPlural} from '../../../utils/text';

export function useCartPanelWidth() {
  const {width} = useWindowDimensions();
  if (useLayout().isPhone) {
    return 0;
  }
  return width >= breakpoints.wide ? 410 : 370;
}

/** The cart beside the product grid. After a sale it shows the receipt until the next product is added. */
export const CartPanel = observer(function CartPanel() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {cart, checkout} = useWorkspace();
  const {receiptSaleId} = checkout;
  const safeArea = {paddingTop: insets.top, paddingBottom: useLayout().isDesktop ? insets.bottom : 0};

  return (
    <Stack role="region" aria-label="Cart" style={[styles.panel, safeArea, {width: useCartPanelWidth()}]}>
      <ScrollView
        key={receiptSaleId}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {receiptSaleId === null ? (
          <>
            <Section
              title={cart.isEmpty ? 'Cart' : `Cart · ${formatPlural(cart.itemCount, 'item')}`}
              action={
                <Row gap="xl">
                  <HoldCartButton />
                  <ClearCartButton />
                </Row>
              }
            />
            {cart.isEmpty ? <EmptyCartView /> : <CartContents />}
          </>
        ) : (
          <CompletedSale saleId={receiptSaleId} />
        )}
      </ScrollView>
      <Stack gap="md" style={styles.footer}>
        {receiptSaleId === null ? (
          <CompleteSaleButton />
        ) : (
          <CompletedSaleActions saleId={receiptSaleId} onNewSale={checkout.dismissReceipt} />
        )}
      </Stack>
    </Stack>
  );
});

const useStyles = createStyles(({colors}) => ({
  panel: {borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
  content: {flexGrow: 1, gap: spacing.lg, padding: 20, paddingTop: 28},
  footer: {padding: 20, paddingTop: spacing.md},
}));
