import {expect, test} from './support/fixtures';
import {
  createShift,
  createWorkPeriod,
  getLastMonth,
  getNextMonday,
  hireHourlyMember,
  listClockEvents,
  listLeave,
  publishWeek,
} from '../src/testing/timeAndPay';

async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Move a finger from the locator `source` to the locator `target`. */
async function swipeBetween(page, source, target) {
  const [start, end] = [await getCenter(source), await getCenter(target)];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [start]});
  for (const progress of [0.2, 0.4, 0.6, 0.8, 1]) {
    const point = {x: start.x + (end.x - start.x) * progress, y: start.y};
    await session.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: [point]});
  }
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
}

test('Clock In on a second device that still shows it is rejected with a message', async ({
  openApp,
  shop,
}) => {
  const cashier = await hireHourlyMember(shop);
  const secondApp = await openApp({account: cashier, path: 'staff'});
  // Without live updates, this device does not learn of the other's clock-in.
  await secondApp.page.routeWebSocket(/\/live/, () => {});
  await secondApp.page.reload();
  await secondApp.getControl('button', 'Clock In').waitFor();
  const firstApp = await openApp({account: cashier});
  await firstApp.pressButton('Clock In');
  await expect.poll(() => listClockEvents(shop)).toHaveLength(1);

  await secondApp.pressButton('Clock In');

  await expect(secondApp.getText('You’re already clocked in.')).toBeVisible();
  await expect(secondApp.getControl('button', 'Clock Out')).toBeVisible();
  expect(await listClockEvents(shop)).toHaveLength(1);
});

test('a request for 3 days with 2 annual days left is rejected for the balance', async ({openApp, shop}) => {
  const cashier = await hireHourlyMember(shop, {annualLeaveDays: 2});
  const app = await openApp({account: cashier, path: 'leave'});
  await app.pressButton('New Leave');
  await app.pressButton(/day 15 /);
  await app.pressButton(/day 17 /);

  await app.pressButton('Request leave');

  await expect(app.page.getByRole('alert')).toContainText(
    /Not enough annual leave: this takes 3 days, .* is 2 days/,
  );
  expect(await listLeave(cashier)).toEqual([]);
});

test('a 10-hour shift at 10.00 previews as 8 regular and 2 overtime hours, and pays 110.00', async ({
  openApp,
  shop,
}) => {
  const cashier = await hireHourlyMember(shop);
  const {date, title} = getLastMonth(shop);
  const times = {date, startHour: 8, endHour: 18};
  await createShift(shop, cashier, times);
  await publishWeek(shop, date);
  await createWorkPeriod(shop, cashier, times);
  const app = await openApp({account: shop.owner, path: 'payroll'});

  await app.pressButton(new RegExp(title));

  const payslipRow = app.getControl('button', /Ana Ruiz/);
  await expect(payslipRow).toHaveText(/8 h.*2 h.*\$80\.00.*\$30\.00/);
  await expect(payslipRow).toContainText('$110.00');
});

test.describe('the schedule', () => {
  let app;

  test.beforeEach(async ({openApp, shop}) => {
    const date = getNextMonday(shop);
    await createShift(shop, await hireHourlyMember(shop), {date});
    app = await openApp({account: shop.owner, path: `schedule?date=${date}`});
  });

  test('moves a shift that is held and dragged', async () => {
    const shiftCell = app.getLabeled(/^Ana Ruiz, Monday: 9:00/);
    const target = await getCenter(app.getLabeled('Sam Patel, Wednesday: no shift'));

    await shiftCell.hover();
    await app.page.mouse.down();
    // Once the shift has been picked up, a copy of it follows the pointer.
    await expect(shiftCell).toHaveCount(2);
    await app.page.mouse.move(target.x, target.y, {steps: 5});
    await app.page.mouse.up();

    await expect(app.getLabeled(/^Sam Patel, Wednesday: 9:00/)).toBeVisible();
    await expect(app.getLabeled('Ana Ruiz, Monday: no shift')).toBeVisible();
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
  });

  test('changes the week on a swipe', async () => {
    test.skip(!app.isPhone, 'The desktop has only the buttons.');
    const [leftCell, rightCell] = ['Monday', 'Saturday'].map(day =>
      app.getLabeled(`Sam Patel, ${day}: no shift`),
    );

    await swipeBetween(app.page, rightCell, leftCell);
    await expect(app.getLabeled('Ana Ruiz, Monday: no shift')).toBeVisible();

    await swipeBetween(app.page, leftCell, rightCell);
    await expect(app.getLabeled(/^Ana Ruiz, Monday: 9:00/)).toBeVisible();
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
  });
});
