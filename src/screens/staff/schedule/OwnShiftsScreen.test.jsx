import {screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {renderApp, restartApp} from '../../../testing/renderApp';
import {
  createNoonShop,
  createShift,
  getToday,
  hireHourlyMember,
  publishWeek,
} from '../../../testing/timeAndPay';

let cashier;

beforeEach(async () => {
  const shop = await createNoonShop();
  cashier = await hireHourlyMember(shop);
  const date = getToday(shop);
  await createShift(shop, cashier, {date, startHour: 6, endHour: 10});
  await createShift(shop, cashier, {date, startHour: 16, endHour: 20});
  await publishWeek(shop, date);
});

test('the next shifts are listed after an offline start', async () => {
  const platform = await renderApp({account: cashier});
  await screen.findByText(/^Shift 4:00 – 8:00/);
  network.setOnline(false);

  await restartApp(platform, {path: 'shifts'});

  expect(await screen.findByText(/^4:00 – 8:00/)).toBeOnTheScreen();
});

test('a shift that has ended today is no longer listed', async () => {
  await renderApp({account: cashier, path: 'shifts'});

  expect(await screen.findByText(/^4:00 – 8:00/)).toBeOnTheScreen();
  expect(screen.queryByText(/^6:00 – 10:00/)).not.toBeOnTheScreen();
});
