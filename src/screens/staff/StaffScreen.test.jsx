import {screen} from '@testing-library/react-native';

import {renderClock} from '../../testing/clocking';
import {createShop} from '../../testing/shop';
import {hireMember} from '../../testing/staff';

const RESTRICTED_TITLES = ['Schedule', 'Team', 'Approvals', 'Working now', 'Payroll', 'Invites'];

let accounts;

beforeAll(async () => {
  const shop = await createShop();
  accounts = {
    owner: shop.owner,
    manager: await hireMember(shop, {role: 'manager'}),
    cashier: await hireMember(shop),
  };
});

test.each([
  ['owner', RESTRICTED_TITLES],
  ['manager', ['Schedule', 'Team', 'Approvals', 'Working now']],
  ['cashier', []],
])('the role %s has the sections %j besides their own', async (role, expected) => {
  await renderClock(accounts[role]);

  expect(RESTRICTED_TITLES.filter(title => screen.queryByText(title))).toEqual(expected);
});

test.each([
  ['manager', 'payroll', 'Payroll'],
  ['cashier', 'schedule', 'Schedule'],
  ['cashier', 'timesheets', 'Timesheets'],
])('a %s’s link to %s opens a tab instead', async (role, path, title) => {
  await renderClock(accounts[role], {path});

  expect(screen.queryByText(title)).not.toBeOnTheScreen();
});
