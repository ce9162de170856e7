import {screen} from '@testing-library/react-native';

import {pickDay, pickOption} from '../../../testing/pickers';
import {
  DESKTOP_WINDOW,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../testing/renderApp';
import {createShop} from '../../../testing/shop';
import {
  deactivateMember,
  getEmployee,
  hireMember,
  setHourlyRate,
  updateEmployee,
} from '../../../testing/staff';
import {createLeave} from '../../../testing/timeAndPay';

let shop;
let cashier;

beforeEach(async () => {
  shop = await createShop();
  cashier = await hireMember(shop, {startDate: '2020-01-06'});
  await setHourlyRate(shop, cashier, '16.00');
});

function renderMember(account = shop.owner) {
  return renderApp({account, path: `team/${cashier.employeeId}`});
}

async function saveSheet() {
  await pressButton('Save');
  await waitUntilTextIsGone('Save');
}

describe('the owner', () => {
  test('sees current members before former ones', async () => {
    await deactivateMember(shop, cashier);

    await renderApp({account: shop.owner, path: 'team'});

    const texts = await screen.findAllByText(/^(Current|Former|Ana Ruiz|Sam Patel)$/);
    expect(texts.map(text => text.props.children)).toEqual(['Current', 'Sam Patel', 'Former', 'Ana Ruiz']);
  });

  test('opens a member’s pay and masked details from the desktop table', async () => {
    await renderApp({account: shop.owner, path: 'team', window: DESKTOP_WINDOW});

    await pressButton(/Ana Ruiz/);

    expect(await screen.findByText('$16.00 an hour')).toBeOnTheScreen();
    expect(screen.getByText('•••• 0937')).toBeOnTheScreen();
  });

  test('changes a member’s job', async () => {
    await shop.addStore('Harbor');
    await renderMember();

    await pressButton('Edit job');
    await pickOption('Role', 'Manager');
    await pickOption('Store', 'Harbor');
    await pickDay('Start date', 20);
    await pressControl('checkbox', 'Monday');
    await fillField('Annual leave, in days', '20');
    await saveSheet();

    expect(await getEmployee(shop, cashier)).toMatchObject({
      role: 'manager',
      storeName: 'Harbor',
      startDate: '2020-01-20',
      workWeekdays: [2, 3, 4, 5],
      annualLeaveDays: 20,
    });
    expect(screen.getByText('Tue – Fri')).toBeOnTheScreen();
  });

  test('changes their own leave allowance', async () => {
    await renderApp({account: shop.owner, path: 'profile'});

    await pressButton('Edit job');
    await fillField('Annual leave, in days', '1');
    await saveSheet();

    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });

  test('adds a dated rate beside the earlier one', async () => {
    await renderMember();

    await pressButton('Change pay');
    await fillField('Hourly rate', '17');
    await fillField('Overtime multiplier', '1,75');
    await pickDay('From', 20);
    await saveSheet();

    expect(screen.getByText(/rom \w+ 20, \d{4}\sOvertime at 1\.75 × \$17\.00/)).toBeOnTheScreen();
    expect(screen.getByText('$16.00 an hour')).toBeOnTheScreen();
  });

  test('is told which rate replaces one that is removed', async () => {
    await setHourlyRate(shop, cashier, '17.00', '2021-03-01');
    await setHourlyRate(shop, cashier, '18.00', '2022-03-01');
    await renderMember();

    await pressButton('Remove the pay from Mar 1, 2021');

    expect(screen.getByText('$16.00 an hour will apply from Mar 1, 2021 instead.')).toBeOnTheScreen();
  });

  test('removes a rate', async () => {
    await setHourlyRate(shop, cashier, '170.00', '2021-03-01');
    await renderMember();

    await pressButton('Remove the pay from Mar 1, 2021');
    await pressButton('Remove');
    await waitUntilTextIsGone('$170.00 an hour');

    expect((await getEmployee(shop, cashier)).payRates).toMatchObject([{hourlyRate: '16.00'}]);
  });
});

describe('a manager', () => {
  let manager;

  beforeEach(async () => {
    manager = await hireMember(shop, {role: 'manager', fullName: 'Mei Chen'});
  });

  test('sees only the team of their own store', async () => {
    await hireMember(shop, {store: await shop.addStore(), fullName: 'Jon Kim'});

    await renderApp({account: manager, path: 'team'});

    expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
    expect(screen.queryByText('Jon Kim')).not.toBeOnTheScreen();
  });

  test('sees a member’s job without pay, personal details or controls', async () => {
    await renderMember(manager);

    expect(await screen.findByText('Mon – Fri')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Pay|Personal details|Access|Edit)$/)).not.toBeOnTheScreen();
  });

  test('opens a member’s timesheet from their profile', async () => {
    await renderMember(manager);

    await pressButton('Timesheet');

    expect(await screen.findByLabelText('Add time on Monday')).toBeOnTheScreen();
  });

  test('sees neither hours nor leave on the owner’s profile', async () => {
    const {id} = await shop.owner.callApi('GET /me/employee');

    await renderApp({account: manager, path: `team/${id}`});

    await screen.findByText('Leave allowance');
    expect(screen.queryByText(/^(This week|Latest leave)$/)).not.toBeOnTheScreen();
  });

  test('sees a member’s leave on their profile', async () => {
    await createLeave(cashier, {type: 'sick', from: '2027-03-01', to: '2027-03-02'});

    await renderMember(manager);

    expect(await screen.findByText('Sick · 2 days')).toBeOnTheScreen();
  });

  test('stops seeing the timesheet of a member who moves to another store', async () => {
    await renderApp({account: manager, path: `hours/${cashier.employeeId}`});
    await screen.findByLabelText('Worked: 0 h');

    await updateEmployee(shop, cashier, {storeId: (await shop.addStore()).id});

    expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
  });

  test('stops seeing a member who moves to another store', async () => {
    await renderMember(manager);
    await screen.findByText('Mon – Fri');

    await updateEmployee(shop, cashier, {storeId: (await shop.addStore()).id});

    expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
  });
});

describe('a cashier', () => {
  let platform;

  beforeEach(async () => {
    platform = await renderApp({account: cashier, path: 'profile'});
    await screen.findByText('Personal details');
  });

  test('sees their own pay, but neither the team nor a way to change it', () => {
    expect(screen.getByText('$16.00 an hour')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Team|Change pay|Show)$/)).not.toBeOnTheScreen();
  });

  test('sees their own ID photo on request', async () => {
    await pressButton('Show ID photo');

    expect(await screen.findByLabelText('Enlarge ID photo')).toBeOnTheScreen();
  });

  test.each([
    ['Phone', '+44 20 7946 0000', {phone: '+44 20 7946 0000', bankAccount: '•••• 0937'}],
    ['Bank account', 'GB00 1111 2222', {phone: '(555) 010-0142', bankAccount: '•••• 2222'}],
  ])('changes only their %s', async (label, text, expectedDetails) => {
    await pressButton('Edit your details');
    await fillField(label, text);
    await saveSheet();

    expect(await getEmployee(shop, cashier)).toMatchObject(expectedDetails);
  });

  test('who is promoted gets the manager’s screens without signing in again', async () => {
    await updateEmployee(shop, cashier, {role: 'manager'});
    await waitUntilTextIsGone('Personal details');

    await pressControl('tab', 'Staff');

    expect(await screen.findByText('Team')).toBeOnTheScreen();
  });

  test('who is promoted has the temporary files deleted', async () => {
    platform.removeTemporaryFiles.mockClear();

    await updateEmployee(shop, cashier, {role: 'manager'});
    await screen.findByLabelText(/^Sales today/);

    expect(platform.removeTemporaryFiles).toHaveBeenCalled();
  });
});
