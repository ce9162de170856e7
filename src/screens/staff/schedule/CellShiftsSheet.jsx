import {useState} from 'react';

import {getCell} from './scheduleCells';
import {ShiftRow} from './ScheduleSummaries';
import {ShiftSheet} from './ShiftSheet';
import {BottomSheet, Button, RowGroup} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {formatLocalDate} from '../../../utils/dates';

/** The shifts of a cell that has several, each of which opens for editing. */
export function CellShiftsSheet({schedule, employeeId, date, onClose}) {
  const {company} = useMembership();
  const [sheetProps, setSheetProps] = useState(null);
  const row = schedule.rows.find(entry => entry.employeeId === employeeId);
  const shifts = row ? getCell(row, date, company).shifts : [];
  return (
    <BottomSheet
      title={formatLocalDate(date, 'longDay')}
      footer={<Button label="Add another shift" variant="secondary" onPress={() => setSheetProps({})} />}
      onClose={onClose}>
      {shifts.length > 0 && (
        <RowGroup>
          {shifts.map(shift => (
            <ShiftRow key={shift.id} row={row} shift={shift} onPress={() => setSheetProps({shift})} />
          ))}
        </RowGroup>
      )}
      {sheetProps && (
        <ShiftSheet
          schedule={schedule}
          row={row}
          date={date}
          {...sheetProps}
          onClose={() => setSheetProps(null)}
        />
      )}
    </BottomSheet>
  );
}
