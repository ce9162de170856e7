import {screen} from '@testing-library/react-native';

import {createRefusal, network} from '../../testing/network';
import {renderApp} from '../../testing/renderApp';
import {createNoonShop, createWorkPeriod, getToday, hireHourlyMember} from '../../testing/timeAndPay';

let shop;
let manager;

beforeAll(async () => {
  shop = await createNoonShop();
  manager = await hireHourlyMember(shop, {role: 'manager'});
  await createWorkPeriod(shop, manager, {date: getToday(shop), endHour: 11});
  await shop.createSale(await shop.createProduct({price: '80.00'}));
});

function findWagesCard() {
  return screen.findByRole('button', {name: /Wages (today|this)/});
}

test.each(['today', 'week', 'month'])(
  'shows the owner wages as a share of sales for the period %s',
  async period => {
    await renderApp({account: shop.owner, path: `dashboard?period=${period}`});

    expect(await findWagesCard()).toHaveTextContent(/25% of sales\$20\.00$/);
  },
);

test('covers only the selected store', async () => {
  const store = await shop.addStore();

  await renderApp({account: shop.owner, path: `dashboard?storeId=${store.id}`});

  expect(await findWagesCard()).toHaveTextContent(/No sales to compare with yet\$0\.00$/);
});

test('shows no amount if the wages cannot be loaded', async () => {
  network.interceptRoute('GET /wages', () => createRefusal(500));

  await renderApp({account: shop.owner});

  expect(await findWagesCard()).toHaveTextContent(/todayNot available right now[^$]*$/);
});

test('is absent for a manager', async () => {
  await renderApp({account: manager});

  await screen.findByLabelText('Orders: 1');
  expect(screen.queryByText('Wages today')).not.toBeOnTheScreen();
  expect(network.countRequests('GET /wages')).toBe(0);
});
