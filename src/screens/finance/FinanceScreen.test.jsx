import {screen} from '@testing-library/react-native';

import {network} from '../../testing/network';
import {renderApp} from '../../testing/renderApp';
import {createShop} from '../../testing/shop';
import {hireMember} from '../../testing/staff';

let manager;
let cashier;

beforeAll(async () => {
  const shop = await createShop();
  [manager, cashier] = await Promise.all([hireMember(shop, {role: 'manager'}), hireMember(shop)]);
});

function listFinanceRequests() {
  return network.requestLog.filter(route => /statements|balances|payables|receivables|reports/.test(route));
}

test.each(['finance/payables', 'reports?type=payroll'])(
  'a manager gets only the sales and stock reports at %s',
  async path => {
    await renderApp({account: manager, path});

    expect(await screen.findByRole('radio', {name: 'Sales'})).toBeChecked();
    expect(screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel)).toEqual([
      'Sales',
      'Items sold',
      'Stock',
    ]);
    expect(listFinanceRequests()).toEqual([]);
  },
);

test.each(['statement/wages', 'bills/1'])('a manager’s link to %s opens the reports instead', async path => {
  await renderApp({account: manager, path});

  expect(await screen.findByText('Export CSV')).toBeOnTheScreen();
  expect(listFinanceRequests()).toEqual([]);
});

test.each(['finance', 'reports'])('a cashier has no Finance tab, and %s opens the dashboard', async path => {
  await renderApp({account: cashier, path});

  expect(await screen.findByLabelText('Sales today: $0.00')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Finance'})).not.toBeOnTheScreen();
});
