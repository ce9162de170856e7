import {screen} from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  pressWithLostResponse,
  renderApp,
  restartApp,
  waitUntilTextIsGone,
} from '../../../testing/renderApp';
import {hireMember} from '../../../testing/staff';
import {
  addBonus,
  createApprovedLeave,
  createNoonShop,
  createPayrollRun,
  createWorkPeriod,
  getLastMonth,
  hireHourlyMember,
} from '../../../testing/timeAndPay';
import {addDays} from '../../../utils/dates';

let shop;
let cashier;
let run;

beforeEach(async () => {
  shop = await createNoonShop();
  cashier = await hireHourlyMember(shop);
  await createWorkPeriod(shop, cashier, {date: getLastMonth(shop).date, endHour: 19});
  run = await createPayrollRun(shop);
});

function renderPayslip(account = shop.owner) {
  return renderApp({account, path: `payslips/${run.id}/${cashier.employeeId}`});
}

async function getNet() {
  return (await shop.owner.callApi(`GET /payroll-runs/${run.id}`)).net;
}

test('shows the arithmetic of each line, and each day', async () => {
  await createApprovedLeave(shop, cashier, {from: addDays(getLastMonth(shop).date, 1)});

  await renderPayslip();

  expect(await screen.findByText('8 h × $10.00')).toBeOnTheScreen();
  expect(screen.getByText('2 h × $10.00 × 1.5')).toBeOnTheScreen();
  expect(screen.getByText('1 day × 8 h × $10.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /2 h overtime/})).toHaveTextContent(/\$110\.00/);
  expect(screen.getByRole('button', {name: /Annual leave/})).toHaveTextContent(/\$80\.00/);
});

describe('a new line', () => {
  let platform;

  async function enterLine() {
    await pressButton('Add bonus or deduction');
    await fillField('What it’s for', 'Uniform');
    await fillField('Amount', '12,50');
  }

  beforeEach(async () => {
    platform = await renderPayslip();
    await enterLine();
  });

  test.each([
    ['Bonus', '$122.50'],
    ['Deduction', '$97.50'],
  ])('of the kind %s changes the net pay to %s', async (kind, expected) => {
    await pressControl('radio', kind);

    await pressButton('Add to payslip');

    expect(await screen.findAllByText(expected)).toHaveLength(2);
  });

  test('is added once on Retry after a lost answer', async () => {
    await pressWithLostResponse('Add to payslip', `POST /payroll-runs/${run.id}/items`);

    await pressButton('Retry');

    await screen.findByText('Added to the payslip');
    expect(await getNet()).toBe('122.50');
  });

  test('is added once when it is entered again after a lost answer and a restart', async () => {
    await pressWithLostResponse('Add to payslip', `POST /payroll-runs/${run.id}/items`);
    await restartApp(platform, {path: `payslips/${run.id}/${cashier.employeeId}`});
    await enterLine();

    await pressButton('Add to payslip');

    await screen.findByText('Added to the payslip');
    expect(await getNet()).toBe('122.50');
  });

  test('has the amount that was entered after a lost answer', async () => {
    await pressWithLostResponse('Add to payslip', `POST /payroll-runs/${run.id}/items`);

    await fillField('Amount', '20');
    await pressButton('Add to payslip');

    await screen.findByText('Added to the payslip');
    expect(await getNet()).toBe('130.00');
  });
});

test('a bonus is removed', async () => {
  await addBonus(shop, run, cashier, '50.00');
  await renderPayslip();

  await pressButton('Remove Holiday bonus');
  await pressButton('Remove bonus');

  await waitUntilTextIsGone('Holiday bonus');
  expect(await getNet()).toBe('110.00');
});

describe('a final payslip', () => {
  beforeEach(() => shop.owner.callApi(`POST /payroll-runs/${run.id}/finalize`, {}));

  test.each([
    ['notifications', /Your payslip is ready/],
    ['payslips', /\$110\.00/],
  ])('opens read-only from the person’s %s', async (path, rowName) => {
    await renderApp({account: cashier, path});

    await pressButton(rowName);

    expect(await screen.findByText('8 h × $10.00')).toBeOnTheScreen();
    expect(screen.queryByText('Add bonus or deduction')).not.toBeOnTheScreen();
  });

  test('is shared as text', async () => {
    const {shareText} = await renderPayslip(cashier);

    await pressButton('Share payslip');

    expect(shareText.mock.lastCall[0].text.split('\n')).toEqual([
      'Corner Tea',
      `Payslip of Ana Ruiz, ${getLastMonth(shop).title}`,
      '8 h regular + 2 h overtime',
      '',
      'Regular hours (8 h × $10.00): $80.00',
      'Overtime (2 h × $10.00 × 1.5): $30.00',
      'Net pay: $110.00',
      '',
      'Income tax and contributions aren’t calculated.',
    ]);
  });

  test('does not open for their manager', async () => {
    await renderPayslip(await hireMember(shop, {role: 'manager', fullName: 'Mei Chen'}));

    expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
  });
});
