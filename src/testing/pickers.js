// Compiling this on demand could outlast a query's timeout.
import '../components/MonthCalendar';
import {pressButton, pressControl} from './renderApp';

/** In the SelectField `label`, choose the option that starts with `optionLabel`. */
export async function pickOption(label, optionLabel) {
  await pressButton(new RegExp(`^${label}: `));
  await pressControl('radio', new RegExp(`^${optionLabel}`));
}

/** In the DateField `label`, choose `day` of the month that opens. Days 15 to 22 appear only once. */
export async function pickDay(label, day) {
  await pressButton(new RegExp(`^${label}: `));
  await pressButton(new RegExp(`day ${day} `));
}
