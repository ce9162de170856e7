import {screen} from '@testing-library/react-native';

import {network} from '../testing/network';
import {pressButton, pressControl} from '../testing/renderApp';
import {createStockedShop, renderPointOfSale, startCheckout} from '../testing/selling';

const RECOVERY_TITLE = 'This screen ran into a problem';

beforeEach(async () => {
  const {shop} = await createStockedShop();
  await renderPointOfSale(shop.owner);
  await startCheckout(2);
  await pressButton('Back');
  // React logs the error that a boundary catches.
  console.error.mockImplementation(() => {});
});

function returnMalformedBody(route) {
  network.interceptRoute(route, async () => Response.json({items: [null], nextCursor: null}));
}

test('the cart and the other tabs outlive a tab that fails to render', async () => {
  returnMalformedBody('GET /dashboard');
  await pressControl('tab', 'Dashboard');
  await screen.findByText(RECOVERY_TITLE);

  await pressControl('tab', 'Sales');

  expect(await screen.findByRole('button', {name: /^Check out .*, 2 items/})).toBeOnTheScreen();
});

test('Back leaves an inner screen that fails to render', async () => {
  returnMalformedBody('GET /notifications');
  await pressControl('tab', 'Dashboard');
  await pressButton('Notifications');
  await screen.findByText(RECOVERY_TITLE);

  await pressButton('Back');

  expect(await screen.findByText('Sales today')).toBeOnTheScreen();
});
