import {useWatch} from 'react-hook-form';

import {Columns, FormField, requireText, SelectField} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {buildEntityOptions} from '../../common/labels';
import {useOwnWarehouses} from '../useWarehouses';

export function WarehouseFields({form, isTransfer}) {
  const ownWarehouses = useOwnWarehouses();
  const {warehouses} = useMembership();
  const sourceId = useWatch({control: form.control, name: 'warehouseId'});
  if (!isTransfer && ownWarehouses.length === 1) {
    return null;
  }

  /** Choosing the destination as the source reverses the transfer. */
  function changeSource(newSourceId) {
    if (newSourceId === form.getValues('toWarehouseId')) {
      form.setValue('toWarehouseId', sourceId);
    }
    form.setValue('warehouseId', newSourceId);
  }

  return (
    <Columns>
      <SelectField
        label={isTransfer ? 'From' : 'Warehouse'}
        options={buildEntityOptions(ownWarehouses)}
        value={sourceId}
        onChange={changeSource}
      />
      {isTransfer && (
        <FormField
          form={form}
          name="toWarehouseId"
          component={SelectField}
          label="To"
          options={buildEntityOptions(warehouses.filter(({id}) => id !== sourceId))}
          validate={requireText('Choose where it goes.')}
        />
      )}
    </Columns>
  );
}
