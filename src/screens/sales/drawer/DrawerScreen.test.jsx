import {screen} from '@testing-library/react-native';

import {failConnection, network} from '../../../testing/network';
import {fillField, pressButton, pressControl, renderApp, restartApp} from '../../../testing/renderApp';
import {
  addPartPayment,
  completeSale,
  createStockedShop,
  renderPointOfSale,
  startCheckout,
  submitWithLostResponse,
} from '../../../testing/selling';

let shop;
let product;
let drawer;

beforeEach(async () => {
  ({shop, product} = await createStockedShop());
  drawer = await shop.openDrawer('100.00');
});

const renderDrawer = () => renderApp({account: shop.owner, path: `drawers/${drawer.id}`});

async function closeDrawer(counted) {
  await pressButton('Count and close');
  await fillField('Cash counted', counted);
  await pressButton('Close drawer');
}

test('the count is compared with the opening balance plus cash sales less refunds', async () => {
  await shop.refundSale(await shop.createSale(product, {qty: 3}), 1);
  await renderDrawer();

  await closeDrawer('125,50');

  expect(await screen.findByText('$2.50 short')).toBeOnTheScreen();
});

test('an unsynced sale is announced, and counts in its drawer when it syncs after the count', async () => {
  const platform = await renderPointOfSale(shop.owner);
  const restoreRoute = network.interceptRoute('POST /sales', failConnection);
  await startCheckout();
  await addPartPayment('Card', '5');
  await completeSale();
  await restartApp(platform, {path: `drawers/${drawer.id}`});
  expect(await screen.findByText('$14.00 still has to sync, $9.00 of it in cash.')).toBeOnTheScreen();
  await closeDrawer('109');
  await screen.findByText('$9.00 over');

  restoreRoute();
  await restartApp(platform, {path: `drawers/${drawer.id}`});

  expect(await screen.findByText('$9.00 of cash sales synced after the count')).toBeOnTheScreen();
  expect(screen.getByText('Balanced')).toBeOnTheScreen();
});

async function fillMovementSheet() {
  await pressButton('Cash in or out');
  await fillField('Amount', '30');
  await pressControl('radio', 'Supplies');
}

describe('after the response to a cash movement is lost and the app restarts', () => {
  beforeEach(async () => {
    const platform = await renderDrawer();
    await fillMovementSheet();
    const restoreRoute = network.interceptRoute(`GET /cash-drawers/${drawer.id}`, failConnection);
    await submitWithLostResponse('Save', `POST /cash-drawers/${drawer.id}/movements`);
    restoreRoute();
    await restartApp(platform, {path: `drawers/${drawer.id}`});
    await pressButton('Cash in or out');
  });

  test('the sheet says that the first try was saved', async () => {
    expect(await screen.findByText('Your first try was saved')).toBeOnTheScreen();
  });

  test('a second, equal movement is booked once that has been acknowledged', async () => {
    await pressButton('OK');
    await fillMovementSheet();

    await pressButton('Save');

    expect(await screen.findByText('$40.00')).toBeOnTheScreen();
  });
});

describe('cash taken out', () => {
  beforeEach(async () => {
    await renderDrawer();
    await fillMovementSheet();
  });

  test('lowers the expected amount', async () => {
    await pressButton('Save');

    expect(await screen.findByText('$70.00')).toBeOnTheScreen();
  });

  test('is confirmed when the server trims and normalizes its reason', async () => {
    await fillField('Reason', ' Cafe\u0301 ');

    await pressButton('Save');

    expect(await screen.findByText('Recorded')).toBeOnTheScreen();
  });

  test('is refused visibly after another device has closed the drawer', async () => {
    await shop.owner.callApi(`POST /cash-drawers/${drawer.id}/close`, {counted: '100.00'});
    await screen.findByText('Balanced', {includeHiddenElements: true});

    await pressButton('Save');

    expect(await screen.findByText('This drawer has already been counted and closed.')).toBeOnTheScreen();
  });

  test.each([
    ['Amount', '40'],
    ['Reason', 'Milk'],
  ])('is recorded once when the response is lost and the %s is edited', async (label, text) => {
    network.interceptRoute(`GET /cash-drawers/${drawer.id}`, failConnection);
    await submitWithLostResponse('Save', `POST /cash-drawers/${drawer.id}/movements`);
    await fillField(label, text);

    await pressButton('Save');

    expect(await screen.findByText('Your first try was saved')).toBeOnTheScreen();
    expect(await shop.owner.callApi(`GET /cash-drawers/${drawer.id}`)).toMatchObject({expected: '70.00'});
  });
});
