import {createScanFilter} from './scanFilter';

/** Return the codes that pass the filter, given `[timeMs, ...codesInView]` for each camera frame. */
function filterFrames(frames) {
  const selectNewCodes = createScanFilter();
  return frames.flatMap(([timeMs, ...codes]) => selectNewCodes(codes, timeMs));
}

test('a code that stays in view passes once', () => {
  expect(filterFrames(Array.from({length: 100}, (_, index) => [index * 100, 'a']))).toEqual(['a']);
});

test.each([
  [1000, ['a']],
  [1500, ['a', 'a']],
])('a code that returns after %i ms gives %j', (timeMs, expected) => {
  expect(
    filterFrames([
      [0, 'a'],
      [timeMs, 'a'],
    ]),
  ).toEqual(expected);
});

test('a second code passes while the first is still in view', () => {
  expect(
    filterFrames([
      [0, 'a'],
      [100, 'a', 'b'],
    ]),
  ).toEqual(['a', 'b']);
});

test('a code that one frame reports twice passes once', () => {
  expect(filterFrames([[0, 'a', 'a']])).toEqual(['a']);
});
