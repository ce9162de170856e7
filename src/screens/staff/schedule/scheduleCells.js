import {getLocalDate} from '../../../utils/dates';

/** Return the shifts and the leave, if any, that one row of the schedule has on `date`. */
export function getCell(row, date, company) {
  return {
    row,
    date,
    shifts: row.shifts.filter(shift => getLocalDate(shift.start, company) === date),
    absence: row.absences.find(({from, to}) => from <= date && date <= to),
  };
}

export function describeAbsence({status, halfDay}) {
  if (status === 'pending') {
    return 'Has asked for leave';
  }
  return halfDay ? 'On leave for half the day' : 'On leave';
}
