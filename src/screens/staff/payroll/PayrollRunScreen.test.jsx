import {screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {pressButton, renderApp} from '../../../testing/renderApp';
import {
  addBonus,
  createLeave,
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
  await createWorkPeriod(shop, cashier, {date: getLastMonth(shop).date});
  run = await createPayrollRun(shop);
});

async function openConfirmation() {
  await renderApp({account: shop.owner, path: `payroll/${run.id}`});
  await pressButton('Finalize payroll');
  await screen.findByText('Finalize $80.00?');
}

async function getRunStatus() {
  return (await shop.owner.callApi(`GET /payroll-runs/${run.id}`)).status;
}

test('the current period can be previewed, but not finalized', async () => {
  await renderApp({account: shop.owner, path: 'payroll'});

  await pressButton(/In progress/);

  expect(await screen.findByText('You can finalize once this period has ended.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Finalize payroll'})).toBeDisabled();
});

test('unchecked time blocks finalizing, and leads to the entry', async () => {
  await createWorkPeriod(shop, cashier, {date: addDays(getLastMonth(shop).date, 1), endHour: 23});
  await renderApp({account: shop.owner, path: `payroll/${run.id}`});
  expect(await screen.findByRole('button', {name: 'Finalize payroll'})).toBeDisabled();

  await pressButton('Check');

  expect(await screen.findByText('Over 12 hours')).toBeOnTheScreen();
});

test('finalizing locks the run', async () => {
  await openConfirmation();

  await pressButton('Finalize');

  expect(await screen.findByText('Payroll finalized')).toBeOnTheScreen();
  expect(await screen.findByText('Final')).toBeOnTheScreen();
  expect(await getRunStatus()).toBe('final');
});

test('the confirmation names those whose leave is undecided', async () => {
  await createLeave(cashier, {from: addDays(getLastMonth(shop).date, 1)});

  await openConfirmation();

  expect(screen.getByLabelText('Finalize $80.00?')).toHaveTextContent(/Leave to decideAna Ruiz/);
});

test('a final run leads to the payroll report', async () => {
  await openConfirmation();
  await pressButton('Finalize');

  await pressButton('Export');

  expect(await screen.findByRole('radio', {name: /Payroll/})).toBeChecked();
});

test('a total that changes live under the confirmation is not finalized', async () => {
  await openConfirmation();
  await addBonus(shop, run, cashier, '50.00');
  await screen.findAllByText('$130.00');

  await pressButton('Finalize');

  expect(await screen.findByText(/^The figures have just changed/)).toBeOnTheScreen();
  expect(await getRunStatus()).toBe('draft');
});

test('without live updates, a refused total is replaced by the new one', async () => {
  network.setAllowsSockets(false);
  await openConfirmation();
  await addBonus(shop, run, cashier, '50.00');
  await pressButton('Finalize');
  await screen.findAllByText('$130.00');

  await pressButton('Cancel');
  await pressButton('Finalize payroll');

  expect(await screen.findByText('Finalize $130.00?')).toBeOnTheScreen();
});
