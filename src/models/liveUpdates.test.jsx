import {screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {network} from '../testing/network';
import {renderApp} from '../testing/renderApp';
import {createStockedShop} from '../testing/selling';

// Shorter than the 15 s polling interval, so that polling cannot deliver the total.
const BEFORE_NEXT_POLL = {timeout: 10_000};

function enterForeground() {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
}

function switchNetwork() {
  network.setOnline(false);
  network.setOnline(true);
  network.setAllowsSockets(false);
}

test.each([
  ['the socket reconnects', () => network.setAllowsSockets(true)],
  ['the app returns to the foreground', enterForeground],
  ['the device joins a network that blocks sockets', switchNetwork],
])('a sale whose event was missed is fetched when %s', async (_description, triggerRefetch) => {
  AppState.addEventListener.mockClear();
  const {shop, product} = await createStockedShop();
  network.setAllowsSockets(false);
  await renderApp({account: shop.owner});
  await screen.findByLabelText('Sales today: $0.00');
  await shop.createSale(product);

  triggerRefetch();

  expect(await screen.findByLabelText('Sales today: $14.00', {}, BEFORE_NEXT_POLL)).toBeOnTheScreen();
});
