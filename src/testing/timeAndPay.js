// Arranges shifts, clocked time, leave and payroll through the public API. Jest and Playwright share it.
import {randomUUID} from 'node:crypto';

import {createShop} from './shop';
import {hireMember, setHourlyRate, updateEmployee} from './staff';
import {addDays, formatLocalDate, getLocalDate, getWeekStart} from '../utils/dates';
import {buildShiftTimes} from '../utils/shifts';

export const HOUR_MS = 3_600_000;

/** Resolve to a shop in a time zone where it is about noon, so that its date does not change during a test. */
export function createNoonShop() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return createShop({timezone: `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`});
}

export function getToday(shop) {
  return getLocalDate(Date.now(), shop.company);
}

export function getNextMonday(shop) {
  return addDays(getWeekStart(getToday(shop)), 7);
}

/** Return the pay period that ended last, with its `title` and a `date` in its middle. */
export function getLastMonth(shop) {
  const month = addDays(`${getToday(shop).slice(0, 8)}01`, -1).slice(0, 7);
  return {
    periodStart: `${month}-01`,
    date: `${month}-15`,
    title: formatLocalDate(`${month}-01`, 'monthAndYear'),
  };
}

/** Like `hireMember`, for someone who earns 10.00 an hour and for whom every date is a working day. */
export async function hireHourlyMember(shop, {annualLeaveDays = 12, ...options} = {}) {
  const member = await hireMember(shop, {startDate: '2020-01-06', ...options});
  await updateEmployee(shop, member, {annualLeaveDays, workWeekdays: [1, 2, 3, 4, 5, 6, 7]});
  await setHourlyRate(shop, member, '10.00');
  return member;
}

function buildTimes(shop, {date, startHour = 9, endHour = 17}) {
  return buildShiftTimes({date, startMinutes: startHour * 60, endMinutes: endHour * 60}, shop.company);
}

export function createShift(shop, {employeeId}, {date = getNextMonday(shop), breakMin = 0, ...hours} = {}) {
  return shop.owner.callApi('POST /shifts', {
    storeId: shop.store.id,
    employeeId,
    breakMin,
    ...buildTimes(shop, {date, ...hours}),
  });
}

export function publishWeek(shop, weekStart = getNextMonday(shop)) {
  return shop.owner.callApi('POST /schedule/publish', {storeId: shop.store.id, weekStart});
}

export async function listShifts(shop) {
  return (await shop.owner.callApi('GET /shifts')).items;
}

/** Clock `member` in or out from another device: now, or through its queue at the instant `at`. */
export function createClockEvent(shop, member, kind, at) {
  return member.callApi('POST /clock-events', {
    id: randomUUID(),
    storeId: shop.store.id,
    kind,
    deviceId: 'other-device',
    ...(at && {isQueued: true, occurredAt: new Date(at).toISOString()}),
  });
}

export async function createWorkPeriod(shop, member, times) {
  const {start, end} = buildTimes(shop, times);
  await createClockEvent(shop, member, 'in', start);
  await createClockEvent(shop, member, 'out', end);
}

/** Resolve to the clock events, oldest first. */
export async function listClockEvents(shop) {
  return (await shop.owner.callApi('GET /clock-events')).items.reverse();
}

export function createLeave(member, {from, to = from, ...fields}) {
  return member.callApi('POST /leave', {type: 'annual', from, to, ...fields});
}

export async function createApprovedLeave(shop, member, fields) {
  return shop.owner.callApi(`POST /leave/${(await createLeave(member, fields)).id}/approve`);
}

export async function listLeave(member) {
  return (await member.callApi('GET /leave')).items;
}

export function createPayrollRun(shop) {
  return shop.owner.callApi('POST /payroll-runs', {periodStart: getLastMonth(shop).periodStart});
}

export function addBonus(shop, run, {employeeId}, amount) {
  return shop.owner.callApi(`POST /payroll-runs/${run.id}/items`, {
    id: randomUUID(),
    employeeId,
    kind: 'bonus',
    label: 'Holiday bonus',
    amount,
  });
}
