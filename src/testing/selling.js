// Steps of selling on the phone layout, for tests that render the whole app.
import {fireEvent, screen, userEvent, within} from '@testing-library/react-native';

import {network} from './network';
import {fillField, pressButton, pressWithLostResponse, renderApp, waitUntilTextIsGone} from './renderApp';
import {createShop} from './shop';

/** Resolve to a shop with one product: by default ten units of "Oolong Tin" at 14.00. */
export async function createStockedShop(productFields) {
  const shop = await createShop();
  return {shop, product: await shop.createProduct(productFields)};
}

/** Open Point of Sale as `account`, and wait for its tiles. */
export async function renderPointOfSale(account, options) {
  const platform = await renderApp({account, path: 'sales', ...options});
  await screen.findByLabelText(/^Add Oolong Tin/);
  return platform;
}

/** Put `qty` units of "Oolong Tin" in the cart, and open the checkout. */
export async function startCheckout(qty = 1) {
  for (let addedQty = 0; addedQty < qty; addedQty += 1) {
    await pressButton(/^Add Oolong Tin/);
  }
  await pressButton(/^Check out/);
}

/** In the checkout, pay `amount` with the method labeled `methodLabel`. */
export async function addPartPayment(methodLabel, amount, tendered) {
  await pressButton('Split');
  await userEvent.press(
    within(await screen.findByLabelText('Method of this part')).getByRole('radio', {name: methodLabel}),
  );
  await fillField('Amount of this part', amount);
  if (tendered) {
    await fillField('Cash received', tendered);
  }
  await pressButton('Add this part');
}

/** Press the button `name`, and lose the answer to its request to `route`, and any live event. */
export function submitWithLostResponse(name, route) {
  network.setAllowsSockets(false);
  return pressWithLostResponse(name, route);
}

export async function completeSale() {
  await pressButton(/^Complete Sale/);
  await screen.findByText(/^Sale complete/);
}

/** Go offline, sell `qty` units, and return to Point of Sale. */
export async function queueSale(qty = 1) {
  network.setOnline(false);
  await startCheckout(qty);
  await completeSale();
  await pressButton('New Sale');
}

export function syncQueuedSales() {
  network.setOnline(true);
  return waitUntilTextIsGone(/pending sync/i);
}

/** Type `code` and Enter into `input`, as a keyboard scanner does. */
export function scanWithKeyboard(
  code,
  input = screen.getByTestId('keyboard-scanner', {includeHiddenElements: true}),
) {
  fireEvent.changeText(input, code);
  fireEvent(input, 'submitEditing', {nativeEvent: {text: code}});
}

/** Report one camera frame with `code` in view. */
export async function scanWithCamera(code) {
  fireEvent(await screen.findByTestId('camera'), 'codesInView', [code]);
}

export function listQueueKeys({keyValueStorage}) {
  return [...keyValueStorage.entries.keys()].filter(key => key.startsWith('queue:'));
}
