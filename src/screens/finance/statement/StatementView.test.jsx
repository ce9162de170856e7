import {screen} from '@testing-library/react-native';

import {createBill, createMiddayShop} from '../../../testing/finance';
import {createRefusal, network} from '../../../testing/network';
import '../../../testing/pickers';
import {DESKTOP_WINDOW, pressButton, pressControl, renderApp} from '../../../testing/renderApp';

const MARCH_PATH = 'finance?from=2024-03-01&to=2024-03-31';

let shop;

describe('period and store', () => {
  beforeAll(async () => {
    shop = await createMiddayShop();
    const harbor = await shop.addStore();
    await createBill(shop, {billDate: '2024-02-29', amount: '1.00'});
    await createBill(shop, {billDate: '2024-03-16', amount: '20.00', storeId: harbor.id});
    await createBill(shop, {billDate: '2024-03-31', amount: '300.00'});
  });

  test('stepping back shows the whole month before', async () => {
    await renderApp({account: shop.owner, path: MARCH_PATH});

    await pressButton('Previous month');

    expect(await screen.findByLabelText('Expenses: −$1.00')).toBeOnTheScreen();
    expect(screen.getByText('February 2024')).toBeOnTheScreen();
  });

  test('another length keeps to the dates on screen', async () => {
    await renderApp({account: shop.owner, path: MARCH_PATH});

    await pressButton('Change period');
    await pressControl('radio', 'Year');

    expect(await screen.findByLabelText('Expenses: −$321.00')).toBeOnTheScreen();
  });

  test('a range is chosen on the calendar of the month on screen, in either order', async () => {
    await renderApp({account: shop.owner, path: MARCH_PATH});

    await pressButton('Change period');
    await pressButton(/day 20 /);
    await pressButton(/day 15 /);
    await pressButton('Show Mar 15 – Mar 20, 2024');

    expect(await screen.findByLabelText('Expenses: −$20.00')).toBeOnTheScreen();
  });

  test('one store’s figure opens only that store’s records of the period', async () => {
    await renderApp({account: shop.owner, path: MARCH_PATH});

    await pressButton('Store: All stores');
    await pressControl('radio', 'Harbor');
    await pressButton('Expenses: −$20.00');

    expect(await screen.findByRole('button', {name: /City Power/})).toHaveTextContent(/\$20\.00/);
  });

  test('the desktop shows the previous period beside each figure', async () => {
    await renderApp({account: shop.owner, path: MARCH_PATH, window: DESKTOP_WINDOW});

    expect(await screen.findByLabelText('Expenses: −$320.00')).toHaveTextContent(/−\$1\.00/);
  });
});

describe('updates', () => {
  let product;

  beforeEach(async () => {
    shop = await createMiddayShop();
    product = await shop.createProduct();
    await renderApp({account: shop.owner, path: 'finance'});
    await screen.findByLabelText('Income: $0.00');
  });

  test('a sale and its void arrive live', async () => {
    const sale = await shop.createSale(product);
    expect(await screen.findByLabelText('Gross profit: $8.00')).toBeOnTheScreen();

    await shop.voidSale(sale);
    expect(await screen.findByLabelText('Gross profit: $0.00')).toBeOnTheScreen();
  });

  test('figures that could not be updated say so', async () => {
    network.interceptRoute('GET /statements', async () => createRefusal(500));

    await shop.createSale(product);

    expect(await screen.findByText('These figures may be out of date')).toBeOnTheScreen();
  });

  test('offline, another period shows an error instead of the earlier figures', async () => {
    network.setOnline(false);

    await pressButton('Previous month');

    expect(await screen.findByText('Check your connection, then try again.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Income: /)).not.toBeOnTheScreen();
  });
});
