import {formatDuration} from '../../../utils/dates';

const QUARTER_HOUR_MS = 15 * 60_000;
const DAY_MS = 24 * 60 * 60_000;
const WEEK_MS = 7 * DAY_MS;

const STATUS_BADGES = {
  draft: {label: 'Draft', tone: 'neutral'},
  publishing: {label: 'Publishing', tone: 'warning'},
  published: {label: 'Published', tone: 'success'},
  ended: {label: 'Ended', tone: 'indigo'},
  cancelled: {label: 'Cancelled', tone: 'danger'},
};

export function isRunning({status}) {
  return status === 'publishing' || status === 'published';
}

export function getActivityBadge({status, sold, cap}) {
  return status === 'published' && sold === cap ? {label: 'Sold out', tone: 'rose'} : STATUS_BADGES[status];
}

export function describeTiming(activity, nowMs, formatInstant) {
  if (!isRunning(activity)) {
    const hasPassed = Date.parse(activity.end) <= nowMs;
    const ending = hasPassed ? `Ended ${formatInstant(activity.end, 'day')}` : 'Ended early';
    return {draft: 'Not published yet', cancelled: 'Taken off sale', ended: ending}[activity.status];
  }
  const [untilStartMs, untilEndMs] = [activity.start, activity.end].map(
    instant => Date.parse(instant) - nowMs,
  );
  if (untilStartMs > 0) {
    return `Starts in ${formatDuration(untilStartMs)}`;
  }
  return untilEndMs > 0 ? `${formatDuration(untilEndMs)} left` : 'Ending now';
}

/** Return the request that creates a draft like `activity`, running as long but from `nowMs`. */
export function buildCopyRequest(
  {title, description, coverPath, storeId, items, price, cap, start, end},
  nowMs,
) {
  // Ending early moves the end, and a copy that short could be over before it is published.
  const durationMs = start && end ? Math.max(Date.parse(end) - Date.parse(start), DAY_MS) : undefined;
  return {title, description, coverPath, storeId, items, price, cap, ...buildSaleWindow(nowMs, durationMs)};
}

/** Return `start` and `end` on quarter hours, for an activity that is on sale from `nowMs`. */
export function buildSaleWindow(nowMs, durationMs = WEEK_MS) {
  const startMs = nowMs - (nowMs % QUARTER_HOUR_MS);
  const endMs = startMs + Math.ceil(durationMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  return {start: new Date(startMs).toISOString(), end: new Date(endMs).toISOString()};
}
