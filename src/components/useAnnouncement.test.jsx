import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {Field} from './Field';
import {Notice} from './Notice';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a field announces its error', () => {
  render(<Field label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a name.']]);
});

test.each([
  ['danger', 1],
  ['primary', 0],
])('a %s notice is announced %d times', (tone, expectedCount) => {
  render(<Notice tone={tone} message="Only 1 left" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(expectedCount);
});
