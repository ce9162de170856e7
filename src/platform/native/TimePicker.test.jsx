import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen, within} from '@testing-library/react-native';
import {Platform, View} from 'react-native';

import {TimePicker} from './TimePicker';

const OPENING_TIME = new Date('2001-01-01T09:30Z');
const PICKED_TIME = new Date('2001-01-01T23:45Z');
const onChange = jest.fn();
const onClose = jest.fn();

function buildPicker(props) {
  const renderSheet = picker => <View testID="sheet">{picker}</View>;
  return (
    <TimePicker
      value={570}
      isDark
      onChange={onChange}
      onClose={onClose}
      renderSheet={renderSheet}
      {...props}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(buildPicker());
  });

  test('the sheet holds a spinner at the value, in the app’s theme', () => {
    expect(within(screen.getByTestId('sheet')).getByTestId('time-picker').props).toMatchObject({
      displayIOS: 'spinner',
      date: OPENING_TIME.getTime(),
      timeZoneName: 'UTC',
      themeVariant: 'dark',
    });
  });

  test('a turn of the spinner reports the minutes after midnight', () => {
    fireEvent(screen.getByTestId('time-picker'), 'change', {nativeEvent: {timestamp: PICKED_TIME.getTime()}});

    expect(onChange.mock.calls).toEqual([[1425]]);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  let dialog;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(options => (dialog = options));
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
    render(buildPicker());
  });

  test('the dialog opens at the value, without a sheet', () => {
    expect(dialog).toMatchObject({mode: 'time', value: OPENING_TIME, timeZoneName: 'UTC'});
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('a new callback does not open the dialog again', () => {
    screen.rerender(buildPicker({onChange: jest.fn()}));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('OK reports the time to the newest callback and closes', () => {
    const newestOnChange = jest.fn();
    screen.rerender(buildPicker({onChange: newestOnChange}));

    dialog.onValueChange({}, PICKED_TIME);

    expect(newestOnChange.mock.calls).toEqual([[1425]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('%s closes without a change', callbackName => {
    dialog[callbackName]();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
