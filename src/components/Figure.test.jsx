import {fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';

import {Figure} from './Figure';
import {PHONE_WINDOW} from '../testing/renderApp';

function measureFontSize(text, {width, fontScale}) {
  Dimensions.set({window: {...PHONE_WINDOW, fontScale}});
  render(<Figure variant="body">{text}</Figure>);
  fireEvent(screen.getByText(text), 'layout', {nativeEvent: {layout: {width}}});
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

test('follows the font scale while the text fits', () => {
  expect(measureFontSize('$38.00', {width: 300, fontScale: 2})).toBe(30);
});

test('shrinks until the widest digits fit', () => {
  expect(measureFontSize('4040', {width: 34, fontScale: 2})).toBeCloseTo(12.5);
});
