import {buildShiftTimes} from '../../../utils/shifts';

const MINUTE_MS = 60_000;
const DEFAULT_CLOCK_TIMES = {startMinutes: 9 * 60, endMinutes: 17 * 60};
const DEFAULT_DURATION_MS = 8 * 60 * MINUTE_MS;

function suggestStartMs(endMs, shifts) {
  const startTimesMs = shifts.map(({start}) => Date.parse(start));
  return startTimesMs.findLast(startMs => startMs < endMs) ?? endMs - DEFAULT_DURATION_MS;
}

function suggestEndMs(startMs, shifts, nowMs) {
  const endTimesMs = shifts.map(({end}) => Date.parse(end));
  const expectedEndMs = endTimesMs.find(endMs => endMs > startMs) ?? startMs + DEFAULT_DURATION_MS;
  const currentMinuteMs = nowMs - (nowMs % MINUTE_MS);
  return currentMinuteMs > startMs ? Math.min(expectedEndMs, currentMinuteMs) : expectedEndMs;
}

/** Return the times of `period`, if any. A missing one comes from a shift of `day`, or else from an 8-hour day. */
export function suggestTimes({period, day: {date, shifts}, nowMs}, company) {
  const {start, end} = period ?? {
    start: (shifts[0] ?? buildShiftTimes({date, ...DEFAULT_CLOCK_TIMES}, company)).start,
  };
  return {
    start: start ?? new Date(suggestStartMs(Date.parse(end), shifts)).toISOString(),
    end: end ?? new Date(suggestEndMs(Date.parse(start), shifts, nowMs)).toISOString(),
  };
}
