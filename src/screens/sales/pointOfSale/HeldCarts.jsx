import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {BottomSheet, ErrorNotice, IconTile, ListRow, Notice, RowGroup, Text} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {formatRecentInstant} from '../../../utils/dates';
import {summarizeLines} from '../../../utils/receipt';
import {formatPlural, joinParts} from '../../../utils/text';

const HeldCartsSheet = observer(function HeldCartsSheet({onClose}) {
  const {company} = useMembership();
  const {cart, checkout, heldCarts} = useWorkspace();
  const today = useToday();
  const resume = useMutation({
    mutationFn: id => heldCarts.resumeCart(id),
    onSuccess() {
      checkout.dismissReceipt();
      onClose();
    },
  });
  return (
    <BottomSheet title="Held carts" onClose={onClose}>
      <ErrorNotice error={resume.error} />
      <RowGroup>
        {heldCarts.entries.map(({id, heldAt, label, cart: {linesByProductId}}) => {
          const summary = summarizeLines(Object.values(linesByProductId));
          return (
            <ListRow
              key={id}
              leading={<IconTile icon="cart-outline" tone="indigo" />}
              title={label || summary}
              subtitle={joinParts([formatRecentInstant(heldAt, today, company), label && summary])}
              onPress={() => resume.mutate(id)}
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

export const HeldCartsNotice = observer(function HeldCartsNotice() {
  const {heldCarts} = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    heldCarts.loadEntries();
    setIsOpen(true);
  }

  return (
    <>
      {heldCarts.entries.length > 0 && (
        <Notice
          tone="indigo"
          icon="pause-circle-outline"
          message={formatPlural(heldCarts.entries.length, 'held cart')}
          action={{label: 'Resume', onPress: openSheet}}
        />
      )}
      {isOpen && <HeldCartsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});
