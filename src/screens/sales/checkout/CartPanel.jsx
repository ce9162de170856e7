import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CartLines, EmptyCartView} from './CartLines';
import {CartTotals} from './CartTotals';
import {ClearCartButton} from './ClearCart';
import {CompletedSale, CompletedSaleActions} from './CompletedSale';
import {CompleteSaleButton} from './CompleteSaleButton';
import {HoldCartButton} from './HoldCartButton';
import {PaymentSection} from './PaymentSection';
import {Row, Section, Stack} from '../../../components';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {createStyles, spacing, useLayout} from '../../../theme';
import {formatPlural} from '../../../utils/text';

const PANEL_PADDING = 20;
const MAX_PANEL_SCALE = 1.3;

export function useCartPanelWidth() {
  const {isPhone, isWide} = useLayout();
  const {fontScale} = useWindowDimensions();
  return isPhone ? 0 : (isWide ? 410 : 370) * Math.min(Math.max(fontScale, 1), MAX_PANEL_SCALE);
}

/** The lines scroll by themselves, so that the payment stays in view. A new line scrolls into view. */
function ScrollingLines() {
  const styles = useStyles();
  const {cart} = useWorkspace();
  const scrollRef = useRef(null);
  const lastLineCount = useRef(0);

  function scrollToNewLine() {
    if (cart.lines.length > lastLineCount.current) {
      scrollRef.current?.scrollToEnd({animated: false});
    }
    lastLineCount.current = cart.lines.length;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToNewLine}
      style={styles.lines}
      contentContainerStyle={styles.section}>
      <CartLines />
    </ScrollView>
  );
}

const CartHeading = observer(function CartHeading() {
  const {cart} = useWorkspace();
  return (
    <Section
      title={cart.isEmpty ? 'Cart' : `Cart · ${formatPlural(cart.itemCount, 'item')}`}
      action={
        <Row gap="xl">
          <HoldCartButton />
          <ClearCartButton />
        </Row>
      }
    />
  );
});

const CartContents = observer(function CartContents() {
  const styles = useStyles();
  const {isEmpty} = useWorkspace().cart;
  return (
    <Stack flex={1} gap="md">
      <Stack style={[styles.section, styles.firstSection]}>
        <CartHeading />
      </Stack>
      {isEmpty ? (
        <EmptyCartView />
      ) : (
        <>
          <ScrollingLines />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.payment}
            contentContainerStyle={styles.section}>
            <CartTotals />
            <PaymentSection />
          </ScrollView>
        </>
      )}
    </Stack>
  );
});

/** The cart beside the product grid. After a sale it shows the receipt until the next product is added. */
export const CartPanel = observer(function CartPanel() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {receiptSaleId, dismissReceipt} = useWorkspace().checkout;
  const safeArea = {paddingTop: insets.top, paddingBottom: useLayout().isDesktop ? insets.bottom : 0};

  return (
    <Stack role="region" aria-label="Cart" style={[styles.panel, safeArea, {width: useCartPanelWidth()}]}>
      {receiptSaleId === null ? (
        <CartContents />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={[styles.section, styles.firstSection]}>
          <CompletedSale saleId={receiptSaleId} />
        </ScrollView>
      )}
      <Stack gap="md" style={styles.footer}>
        {receiptSaleId === null ? (
          <CompleteSaleButton />
        ) : (
          <CompletedSaleActions saleId={receiptSaleId} onNewSale={dismissReceipt} />
        )}
      </Stack>
    </Stack>
  );
});

const useStyles = createStyles(({colors}) => ({
  panel: {borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
  section: {gap: spacing.lg, paddingHorizontal: PANEL_PADDING, paddingBottom: spacing.xs},
  firstSection: {paddingTop: 28},
  // The lines take the height that the payment leaves. In a short window they keep two rows, and both scroll.
  lines: {flexGrow: 1, flexShrink: 0, flexBasis: 140},
  payment: {flexGrow: 0},
  footer: {padding: PANEL_PADDING, paddingTop: spacing.md},
}));
