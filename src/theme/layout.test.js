import {selectLayout} from './layout';

test.each([
  [390, 1, {isPhone: true, isCompact: false, hasLargeText: false}],
  [320, 1, {isPhone: true, isCompact: true, hasLargeText: false}],
  [390, 2, {isPhone: true, isCompact: true, hasLargeText: true}],
  [768, 1.3, {isPhone: false, isDesktop: false}],
  [820, 2, {isPhone: true, hasLargeText: false}],
  [1024, 1, {isDesktop: true, isWide: false}],
  [1366, 2, {isPhone: false, isDesktop: false}],
])('a window %d wide at font scale %d has the layout %j', (width, fontScale, expectedFlags) => {
  expect(selectLayout({width, fontScale})).toMatchObject(expectedFlags);
});
