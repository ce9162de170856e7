import {fireEvent, screen} from '@testing-library/react-native';

// Compiling this on demand could outlast a query's timeout.
import '../components/MonthCalendar';
import {pressButton, pressControl} from './renderApp';

/** In the SelectField `label`, choose the option that starts with `optionLabel`. */
export async function pickOption(label, optionLabel) {
  await pressButton(new RegExp(`^${label}: `));
  await pressControl('radio', new RegExp(`^${optionLabel}`));
}

/** In the DateField `label`, choose `day` of the month that opens. */
export async function pickDay(label, day) {
  await pressButton(new RegExp(`^${label}: `));
  await pressButton(new RegExp(`day ${day} `));
}

/** Tap `days` on the calendar that is on screen. */
export async function pickDays(...days) {
  for (const day of days) {
    fireEvent.press(await screen.findByLabelText(new RegExp(`day ${day} `)));
  }
}

/** In the TimeField `label`, choose a time on the 24-hour clock. */
export async function pickTime(label, hour, minute = 0) {
  await pressButton(new RegExp(`^${label}: `));
  fireEvent(await screen.findByTestId('time-picker'), 'change', hour * 60 + minute);
  await pressButton('Done');
}

/** In the DateField `label`, choose `day` of the month before the one that opens. */
export async function pickDayOfPreviousMonth(label, day) {
  await pressButton(new RegExp(`^${label}: `));
  await pressButton('Previous month');
  await pressButton(new RegExp(`day ${day} `));
}
