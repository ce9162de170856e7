// Steps of the schedule, for tests that render the whole app.
import 'react-native-gesture-handler/jestSetup';

import {screen, userEvent} from '@testing-library/react-native';

// Compiling this on demand could outlast a query's timeout.
import '../screens/staff/schedule/WeekGrid';
import {renderApp} from './renderApp';
import {getNextMonday} from './timeAndPay';

/** Open the schedule at `date`, and wait for its grid. */
export async function renderSchedule(shop, {account = shop.owner, date = getNextMonday(shop)} = {}) {
  await renderApp({account, path: `schedule?date=${date}`});
  await screen.findByLabelText(/^Sam Patel, Monday/);
}

/** Press the cell that starts with `label`, such as "Ana Ruiz, Monday". */
export async function pressCell(label) {
  await userEvent.press(await screen.findByLabelText(new RegExp(`^${label}`)));
}
