import {listAxisTicks} from './chartAxis';

test.each([
  [0, 1, [2, 1, 0]],
  [0, 5, [6, 3, 0]],
  [0, 1024, [1200, 600, 0]],
  [0, 530, [600, 300, 0]],
  [-0.01, 530, [600, 300, 0, -300]],
  [-301, 530, [600, 300, 0, -300, -600]],
  [-75, 1, [40, 0, -40, -80]],
])('values from %d to %d get the ticks %j', (min, max, expectedTicks) => {
  expect(listAxisTicks({min, max})).toEqual(expectedTicks);
});
