import {screen, userEvent, waitFor, within} from '@testing-library/react-native';

import {failConnection, network} from '../../../testing/network';
import {fillField, pressButton, pressControl, renderApp, restartApp} from '../../../testing/renderApp';
import {createStockedShop} from '../../../testing/selling';
import {createShop} from '../../../testing/shop';
import {hireMember} from '../../../testing/staff';

function listTotals() {
  return screen.queryAllByText(/^\$\d/).map(text => text.props.children);
}

async function applyFilter(group, option) {
  await pressButton('Filters');
  await userEvent.press(within(screen.getByLabelText(group)).getByLabelText(option));
  await pressButton('Show sales');
}

describe('with sales', () => {
  let shop;
  let cardSale;
  let platform;

  beforeAll(async () => {
    shop = await createShop();
    const tin = await shop.createProduct();
    const latte = await shop.createProduct({
      name: 'Matcha Latte',
      price: '5.50',
      trackStock: false,
      stockQty: 0,
    });
    await shop.createPastSale(tin, {qty: 3, dayCount: 10});
    await shop.voidSale(await shop.createSale(tin, {qty: 2, seller: await hireMember(shop)}));
    await shop.createSale(latte, {storeId: (await shop.addStore('Harbor')).id});
    cardSale = await shop.createSale(tin, {payments: [{method: 'card', amount: '14.00'}]});
  });

  beforeEach(async () => {
    platform = await renderApp({account: shop.owner, path: 'sales/history'});
    await screen.findByText('$42.00');
  });

  test('a search finds a sale by its receipt code', async () => {
    await fillField('Search sales', cardSale.receiptCode.toLowerCase());

    await waitFor(() => expect(listTotals()).toEqual(['$14.00']));
  });

  test('a search finds a sale by its product', async () => {
    await fillField('Search sales', 'matcha');

    await waitFor(() => expect(listTotals()).toEqual(['$5.50']));
  });

  test.each([
    ['Date', 'Last 7 days', ['$14.00', '$5.50', '$28.00']],
    ['Payment', 'Card', ['$14.00']],
    ['Status', 'Voided', ['$28.00']],
  ])('the filter %s: %s shows %j', async (group, option, expectedTotals) => {
    await applyFilter(group, option);

    await waitFor(() => expect(listTotals()).toEqual(expectedTotals));
  });

  test('the notice about a filter removes it', async () => {
    await applyFilter('Status', 'Voided');

    await pressButton('Show all');

    await waitFor(() => expect(listTotals()).toHaveLength(4));
  });

  test('the cashier filter shows only their sales', async () => {
    await pressButton('Filters');
    await pressButton('Cashier: Anyone');
    await pressControl('radio', 'Ana Ruiz');
    await pressButton('Show sales');

    await waitFor(() => expect(listTotals()).toEqual(['$28.00']));
  });

  test('a store shows only its sales', async () => {
    await pressButton('Store: All stores');
    await pressControl('radio', 'Harbor');

    await waitFor(() => expect(listTotals()).toEqual(['$5.50']));
  });

  test('a channel without sales offers to show all sales', async () => {
    await applyFilter('Sold', 'Online');

    await pressButton('Show all sales');

    expect(await screen.findByText('$42.00')).toBeOnTheScreen();
  });

  test('a receipt opens after a restart without a network', async () => {
    network.setOnline(false);
    await restartApp(platform, {path: 'sales/history'});

    await pressButton(/Matcha Latte/);

    expect(await screen.findByLabelText('Total: $5.50')).toBeOnTheScreen();
  });
});

test('a sale on another device replaces the empty state', async () => {
  const {shop, product} = await createStockedShop();
  await renderApp({account: shop.owner, path: 'sales/history'});
  await screen.findByText('No sales yet');

  await shop.createSale(product);

  expect(await screen.findByText('$14.00')).toBeOnTheScreen();
});

test('a list that fails to load offers Retry', async () => {
  network.interceptRoute('GET /sales', failConnection);

  await renderApp({account: (await createShop()).owner, path: 'sales/history'});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
