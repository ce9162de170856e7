import {render, screen, userEvent} from '@testing-library/react-native';

import {TimeGrid} from './TimeGrid';

test.each([
  ['an hour keeps the minute', 17 * 60 + 2, /^9\sAM$/, 9 * 60 + 2],
  ['a minute keeps the hour', 17 * 60 + 2, ':20', 17 * 60 + 20],
  ['a step forward adds one minute', 17 * 60 + 2, 'Next minute', 17 * 60 + 3],
  ['a step back from midnight gives the last minute of the day', 0, 'Previous minute', 23 * 60 + 59],
])('%s', async (_name, value, label, expected) => {
  const handleChange = jest.fn();
  render(<TimeGrid value={value} onChange={handleChange} />);

  await userEvent.press(screen.getByLabelText(label));

  expect(handleChange).toHaveBeenCalledWith(expected);
});
