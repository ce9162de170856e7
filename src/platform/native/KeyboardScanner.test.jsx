import {fireEvent, isHiddenFromAccessibility, render, screen} from '@testing-library/react-native';
import {Keyboard, ScrollView, TextInput} from 'react-native';

import {KeyboardScanner, KeyboardScannerProvider} from './KeyboardScanner';

// The Jest preset defines these methods as mocks that all instances share.
const inputMethods = TextInput.prototype;

function queryInput() {
  return screen.queryByTestId('keyboard-scanner', {includeHiddenElements: true});
}

function renderInProvider(element) {
  render(element, {wrapper: KeyboardScannerProvider});
}

function renderScanner() {
  const onScan = jest.fn();
  renderInProvider(<KeyboardScanner onScan={onScan} />);
  return {onScan, input: queryInput()};
}

function scanCode(input, code, {initialText = ''} = {}) {
  let text = initialText;
  for (const character of code) {
    text += character;
    fireEvent.changeText(input, text);
  }
  fireEvent(input, 'submitEditing', {nativeEvent: {text}});
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(null);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(false);
  inputMethods.isFocused.mockReturnValue(false);
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each([
  ['different', Array.from({length: 10}, (_, index) => `TEA-${index}`)],
  ['identical', Array(10).fill('TEA-1')],
])('ten %s scans', (_description, codes) => {
  test('yield ten codes when every clear is applied', () => {
    const {input, onScan} = renderScanner();

    codes.forEach(code => scanCode(input, code));

    expect(onScan.mock.calls.flat()).toEqual(codes);
  });

  test('yield ten codes when every clear is dropped', () => {
    const {input, onScan} = renderScanner();

    codes.forEach((code, index) => scanCode(input, code, {initialText: codes.slice(0, index).join('')}));

    expect(onScan.mock.calls.flat()).toEqual(codes);
  });
});

test('ignores Enter without a code', () => {
  const {input, onScan} = renderScanner();

  scanCode(input, '');

  expect(onScan).not.toHaveBeenCalled();
});

test('is hidden from screen readers', () => {
  const {input} = renderScanner();

  expect(isHiddenFromAccessibility(input)).toBe(true);
});

test('does not open the soft keyboard', () => {
  const {input} = renderScanner();

  expect(input).toHaveProp('showSoftInputOnFocus', false);
});

test('the input is outside the ScrollView that holds the scanner', () => {
  renderInProvider(
    <ScrollView testID="form">
      <KeyboardScanner onScan={jest.fn()} />
    </ScrollView>,
  );

  expect(queryInput()).toBeOnTheScreen();
  expect(screen.getByTestId('form')).not.toContainElement(queryInput());
});

test('the input is removed with the scanner', () => {
  renderScanner();

  screen.rerender(<ScrollView />);

  expect(queryInput()).toBeNull();
});

test('a scan reaches the newer scanner after the older one has unmounted', () => {
  const onScan = jest.fn();
  const olderScanner = <KeyboardScanner key="older" onScan={jest.fn()} />;
  const newerScanner = <KeyboardScanner key="newer" onScan={onScan} />;
  renderInProvider([olderScanner, newerScanner]);
  screen.rerender([newerScanner]);

  scanCode(queryInput(), 'TEA-1');

  expect(onScan).toHaveBeenCalledWith('TEA-1');
});

describe('focus', () => {
  test('is not requested while another input has it', () => {
    TextInput.State.currentlyFocusedInput.mockReturnValue({});
    renderScanner();

    jest.runOnlyPendingTimers();

    expect(inputMethods.focus).not.toHaveBeenCalled();
  });

  test('is requested after another input loses it', () => {
    TextInput.State.currentlyFocusedInput.mockReturnValue({});
    renderScanner();
    jest.runOnlyPendingTimers();

    TextInput.State.currentlyFocusedInput.mockReturnValue(null);
    jest.runOnlyPendingTimers();

    expect(inputMethods.focus).toHaveBeenCalledTimes(1);
  });

  test('is not requested while a system view shows the keyboard', () => {
    Keyboard.isVisible.mockReturnValue(true);
    renderScanner();

    jest.runOnlyPendingTimers();

    expect(inputMethods.focus).not.toHaveBeenCalled();
  });

  test('is reset when no focus event confirms the request', () => {
    inputMethods.isFocused.mockReturnValue(true);
    renderScanner();

    jest.runOnlyPendingTimers();

    expect(inputMethods.blur).toHaveBeenCalledTimes(1);
  });

  test('is kept when a focus event confirms the request', () => {
    inputMethods.isFocused.mockReturnValue(true);
    const {input} = renderScanner();

    fireEvent(input, 'focus');
    jest.runOnlyPendingTimers();

    expect(inputMethods.blur).not.toHaveBeenCalled();
  });

  test('is not polled after unmount', () => {
    renderScanner();

    screen.unmount();
    jest.runOnlyPendingTimers();

    expect(TextInput.State.currentlyFocusedInput).not.toHaveBeenCalled();
  });
});
