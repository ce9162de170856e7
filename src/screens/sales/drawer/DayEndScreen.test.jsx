import {fireEvent, screen} from '@testing-library/react-native';

import {failConnection, network} from '../../../testing/network';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {
  createStockedShop,
  queueSale,
  renderPointOfSale,
  submitWithLostResponse,
} from '../../../testing/selling';
import {createShop} from '../../../testing/shop';
import {hireMember} from '../../../testing/staff';

/** Return a time zone in which it is about noon, so that a test's sales share one local date. */
function findMiddayTimezone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

describe('the day summary', () => {
  test('counts sales, voids, refunds and tax', async () => {
    const shop = await createShop({timezone: findMiddayTimezone()});
    await shop.addTaxRate({percent: '10'});
    const product = await shop.createProduct();
    await shop.refundSale(await shop.createSale(product, {qty: 3}), 1);
    await shop.voidSale(await shop.createSale(product));

    await renderApp({account: shop.owner, path: 'cash-up'});

    expect(await screen.findByText('1 sale · includes $2.80 tax')).toBeOnTheScreen();
    expect(screen.getByText(/1 sale.*1 void.*1 refund/)).toBeOnTheScreen();
    // The total, the cash payments and the cashier.
    expect(screen.getAllByText('$30.80')).toHaveLength(3);
  });

  test('is shared as text', async () => {
    const shop = await createShop({timezone: findMiddayTimezone()});
    await shop.refundSale(await shop.createSale(await shop.createProduct(), {qty: 3}), 1);
    const platform = await renderApp({account: shop.owner, path: 'cash-up'});

    await pressButton('Share');

    expect(platform.shareText.mock.lastCall[0].text.split('\n')).toEqual(
      expect.arrayContaining([
        'Money taken: $28.00',
        'Refunds (1): −$14.00',
        'Cash: $28.00',
        'Sam Patel: $28.00',
      ]),
    );
  });

  test('says that a sale on this device is not counted yet', async () => {
    const {shop} = await createStockedShop();
    await renderPointOfSale(shop.owner);
    await queueSale();

    await pressButton('Cash up');

    expect(await screen.findByText('1 sale on this device isn’t counted yet')).toBeOnTheScreen();
  });

  test('offers Retry after a failure', async () => {
    const restoreRoute = network.interceptRoute('GET /day-summary', failConnection);
    network.setAllowsSockets(false);
    await renderApp({account: (await createShop()).owner, path: 'cash-up'});
    await screen.findByRole('button', {name: 'Retry'});
    restoreRoute();

    await pressButton('Retry');

    expect(await screen.findByText('0 sales')).toBeOnTheScreen();
  });
});

describe('opening the drawer', () => {
  async function startOpening() {
    await renderApp({account: (await createShop()).owner, path: 'cash-up/drawer'});
    fireEvent(await screen.findByLabelText('Count cash in this store'), 'valueChange', true);
    await pressButton('Open it');
    await fillField('Cash in the drawer now', '150');
  }

  test('starts with the entered balance', async () => {
    await startOpening();

    await pressButton('Start with this');

    expect(await screen.findByText('$150.00 expected')).toBeOnTheScreen();
  });

  test('says that the first balance was saved when it is edited after a lost response', async () => {
    await startOpening();
    await submitWithLostResponse('Start with this', 'POST /cash-drawers');
    await fillField('Cash in the drawer now', '160');

    await pressButton('Start with this');

    expect(await screen.findByText('Your first try was saved')).toBeOnTheScreen();
  });

  test('shows the last count', async () => {
    const shop = await createShop();
    const drawer = await shop.openDrawer('100.00');
    await shop.owner.callApi(`POST /cash-drawers/${drawer.id}/close`, {counted: '98.50'});
    await renderApp({account: shop.owner, path: 'cash-up/drawer'});

    await pressButton('Open it');

    expect(await screen.findByText('Last counted: $98.50')).toBeOnTheScreen();
  });

  test('cannot be turned on by a cashier', async () => {
    await renderApp({account: await hireMember(await createShop()), path: 'cash-up/drawer'});

    expect(await screen.findByText('The owner can turn on cash counts for this store.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Count cash in this store')).toBeNull();
  });
});
