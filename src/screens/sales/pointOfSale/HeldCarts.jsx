import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {
  BottomSheet,
  ErrorNotice,
  IconButton,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  showToast,
  Text,
} from '../../../components';
import {useFormatters, useToday} from '../../../hooks/useFormatters';
import {useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {formatRecentInstant} from '../../../utils/dates';
import {summarizeLines} from '../../../utils/receipt';
import {calculateDiscount, calculateTotals} from '../../../utils/saleTotals';
import {formatPlural, joinParts} from '../../../utils/text';

/** Return the total that the cart `snapshot` had when it was held. */
function calculateHeldTotal(snapshot, {currencyDigits}) {
  const lines = Object.values(snapshot.linesByProductId).map(line => ({
    ...line,
    discount: calculateDiscount(line, line.discountRule, currencyDigits),
  }));
  return calculateTotals(lines, currencyDigits).total;
}

const HeldCartsSheet = observer(function HeldCartsSheet({onClose}) {
  const {company} = useMembership();
  const {cart, checkout, heldCarts} = useWorkspace();
  const {formatMoney} = useFormatters();
  const today = useToday();
  const resume = useMutation({
    mutationFn: entry => heldCarts.resumeCart(entry.id),
    onSuccess(isResumed, entry) {
      if (!isResumed) {
        return;
      }
      checkout.dismissReceipt();
      onClose();
      if (cart.totals.total !== calculateHeldTotal(entry.cart, company)) {
        showToast(`Prices have changed. The total is now ${formatMoney(cart.totals.total)}.`);
      }
    },
  });
  return (
    <BottomSheet title="Held carts" onClose={onClose}>
      <ErrorNotice error={resume.error} />
      {resume.data === false && (
        <Notice
          tone="warning"
          message={
            heldCarts.entries.some(entry => entry.id === resume.variables.id)
              ? 'A sale was still being completed. Try again.'
              : 'That cart was resumed in another tab.'
          }
        />
      )}
      <RowGroup>
        {heldCarts.entries.map(entry => {
          const {id, heldAt, label, cart: snapshot} = entry;
          const summary = summarizeLines(Object.values(snapshot.linesByProductId));
          return (
            <ListRow
              key={id}
              leading={<IconTile icon="cart-outline" tone="indigo" />}
              title={label || summary}
              subtitle={joinParts([
                formatMoney(calculateHeldTotal(snapshot, company)),
                formatRecentInstant(heldAt, today, company),
                label && summary,
                snapshot.partPayments.length > 0 && 'part paid',
              ])}
              disabled={resume.isPending}
              onPress={() => resume.mutate(entry)}
            />
          );
        })}
      </RowGroup>
      <Text variant="caption">
        {cart.isEmpty
          ? 'Choose one to sell it or clear it.'
          : 'The cart you’re working on is held in its place.'}
      </Text>
    </BottomSheet>
  );
});

export const HeldCartsButton = observer(function HeldCartsButton() {
  const {heldCarts} = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    heldCarts.loadEntries();
    setIsOpen(true);
  }

  return (
    <>
      {heldCarts.entries.length > 0 && (
        <IconButton
          icon="pause-circle-outline"
          label={formatPlural(heldCarts.entries.length, 'held cart')}
          badgeCount={heldCarts.entries.length}
          onPress={openSheet}
        />
      )}
      {isOpen && <HeldCartsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});
