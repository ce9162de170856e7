import {act, renderHook} from '@testing-library/react-native';

import {useDashboard} from './dashboard';
import {createQueryWrapper} from '../../testing/queryWrapper';

beforeEach(() => jest.useFakeTimers({now: 0}));

afterEach(() => jest.clearAllTimers());

test.each([
  ['every 15 s while disconnected', {isLive: false, isVisible: true}, [0, 15, 30, 45, 60]],
  ['every minute while live', {isLive: true, isVisible: true}, [0, 60]],
  ['never while hidden', {isLive: false, isVisible: false}, []],
])('the dashboard is polled %s', async (_description, state, expectedSeconds) => {
  const requestSeconds = [];
  const http = {get: async () => requestSeconds.push(Date.now() / 1000)};
  renderHook(() => useDashboard({period: 'today'}, state), {wrapper: createQueryWrapper(http)});

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(requestSeconds).toEqual(expectedSeconds);
});
