// In tenths of the value's power of ten.
const AXIS_STEPS = [10, 12, 16, 20, 30, 40, 50, 60, 80, 100];

/** Return a round number at or above `value` whose half is also whole. */
function calculateAxisLimit(value) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  return AXIS_STEPS.map(step => (step * magnitude) / 10).find(limit => limit >= value && limit % 2 === 0);
}

/** Return evenly spaced round values, in descending order, that include 0 and cover `min` ≤ 0 < `max`. */
export function listAxisTicks({min, max}) {
  const interval = calculateAxisLimit(Math.max(max, -min)) / 2;
  return [2, 1, 0, -1, -2]
    .map(multiple => multiple * interval)
    .filter(tick => tick + interval > min && (min === 0 || tick - interval < max));
}
