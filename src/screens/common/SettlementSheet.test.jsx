import {screen} from '@testing-library/react-native';

import {openOnlineShop} from '../../testing/finance';
import {fillField, pressButton, renderApp} from '../../testing/renderApp';
import {createShop} from '../../testing/shop';

test('shows the total of the orders less the fee', async () => {
  const shop = await createShop();
  const channel = await openOnlineShop(shop, await shop.createProduct());
  await channel.sendOrder('WEB-1');
  await renderApp({account: shop.owner, path: 'finance/receivables'});
  await pressButton('Record a payout');
  await screen.findByText('1 order · $24.00');

  await fillField('Fee kept by the channel', '1,45');

  expect(screen.getByText('Paid to you: $22.55')).toBeOnTheScreen();
});
