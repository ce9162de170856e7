import {screen} from '@testing-library/react-native';

import {renderApp} from '../../../testing/renderApp';
import {
  createNoonShop,
  createShift,
  getToday,
  hireHourlyMember,
  publishWeek,
} from '../../../testing/timeAndPay';

test('a shift that has ended today is no longer listed', async () => {
  const shop = await createNoonShop();
  const cashier = await hireHourlyMember(shop);
  const date = getToday(shop);
  await createShift(shop, cashier, {date, startHour: 6, endHour: 10});
  await createShift(shop, cashier, {date, startHour: 16, endHour: 20});
  await publishWeek(shop, date);

  await renderApp({account: cashier, path: 'shifts'});

  expect(await screen.findByText(/^4:00 – 8:00/)).toBeOnTheScreen();
  expect(screen.queryByText(/^6:00 – 10:00/)).not.toBeOnTheScreen();
});
