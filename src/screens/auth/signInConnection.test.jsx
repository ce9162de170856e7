import {screen} from '@testing-library/react-native';

import {failConnection, network, stallRequest} from '../../testing/network';
import {pressButton, renderApp, signIn} from '../../testing/renderApp';
import {createShop} from '../../testing/shop';

const SIGN_IN_ROUTE = 'POST /auth/login';

let shop;

beforeEach(async () => {
  shop = await createShop();
  await renderApp();
});

test('the button is busy while a sign-in is unanswered', async () => {
  network.interceptRoute(SIGN_IN_ROUTE, stallRequest);

  await signIn(shop.owner);

  expect(await screen.findByRole('button', {name: 'Sign in', busy: true})).toBeOnTheScreen();
});

test('Retry signs in with the same input once the server is reachable', async () => {
  const stopIntercepting = network.interceptRoute(SIGN_IN_ROUTE, failConnection);
  await signIn(shop.owner);
  await screen.findByText("Can't reach server");
  stopIntercepting();

  await pressButton('Retry');

  expect(await screen.findByRole('tab', {name: 'Dashboard'})).toBeOnTheScreen();
});
