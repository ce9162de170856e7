import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {useToday} from './useFormatters';
import {MembershipContext} from './useWorkspace';

const MEMBERSHIP = {company: {utcOffsets: [{since: '2027-01-01T00:00:00Z', minutes: -300}]}};

function renderToday() {
  const wrapper = ({children}) => <MembershipContext value={MEMBERSHIP}>{children}</MembershipContext>;
  return renderHook(useToday, {wrapper}).result;
}

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-03-02T23:59:50-05:00')}));

test('useToday changes at the company’s midnight', () => {
  const today = renderToday();

  act(() => jest.advanceTimersByTime(15_000));

  expect(today.current).toBe('2027-03-03');
});

test('useToday changes as soon as the app resumes on a later date', () => {
  const today = renderToday();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  jest.setSystemTime(Date.parse('2027-03-03T08:00:00-05:00'));

  act(() => handleAppState('active'));

  expect(today.current).toBe('2027-03-03');
});
