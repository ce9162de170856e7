import {useForm} from 'react-hook-form';

import {
  FormField,
  FormSheet,
  FormTextField,
  IconTile,
  ListRow,
  requireText,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  SelectField,
  SheetButton,
  showToast,
  TextButton,
} from '../../components';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useMembership} from '../../hooks/useWorkspace';
import {useAccount} from '../../services/api/account';
import {useSaveStore, useSaveWarehouse} from '../../services/api/companies';
import {OfflineNotice} from '../common/ConnectionBanner';
import {buildEntityOptions} from '../common/labels';

/** Adds or edits a store or warehouse, whose other fields are `children`. */
function LocationSheet({title, form, mutation, onClose, children}) {
  const submission = useFormSubmit(form, async values => {
    const {name} = await mutation.mutateAsync(values);
    onClose();
    showToast(`${name} saved`);
  });
  return (
    <FormSheet title={title} form={form} submission={submission} onClose={onClose}>
      <OfflineNotice activity="Saving this" />
      <FormTextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={120}
        enterKeyHint="done"
        validate={requireText('Enter a name.')}
      />
      {children}
    </FormSheet>
  );
}

function StoreSheet({store, onClose}) {
  const options = buildEntityOptions(useMembership().warehouses);
  const form = useForm({
    defaultValues: {
      id: store?.id,
      name: store?.name ?? '',
      warehouseId: store?.warehouseId ?? null,
      receiptNote: store?.receiptNote ?? '',
    },
  });
  return (
    <LocationSheet
      title={store ? 'Edit store' : 'New store'}
      form={form}
      mutation={useSaveStore()}
      onClose={onClose}>
      <FormField
        form={form}
        name="warehouseId"
        component={SelectField}
        label="Sells from"
        hint="Its sales come out of this warehouse. Changing it moves no stock."
        options={store ? options : [{value: null, label: 'A new warehouse of its own'}, ...options]}
      />
      <FormTextField
        form={form}
        name="receiptNote"
        label="Receipt note (optional)"
        hint="Shown on every receipt: your address, tax number or a thank-you."
        maxLength={500}
        multiline
      />
    </LocationSheet>
  );
}

function WarehouseSheet({warehouse, onClose}) {
  const form = useForm({defaultValues: warehouse ?? {name: ''}});
  return (
    <LocationSheet
      title={warehouse ? 'Edit warehouse' : 'New warehouse'}
      form={form}
      mutation={useSaveWarehouse()}
      onClose={onClose}
    />
  );
}

export function LocationsScreen() {
  const {stores, warehouses} = useMembership();

  function describeWarehouse({id}) {
    const storeNames = stores.filter(store => store.warehouseId === id).map(store => store.name);
    return storeNames.length > 0 ? `Supplies ${storeNames.join(', ')}` : 'Storage only';
  }

  return (
    <Screen isNarrow header={<ScreenHeader title="Stores and warehouses" />} onRefresh={useAccount().refetch}>
      <Section
        title="Stores"
        action={
          <SheetButton
            component={TextButton}
            label="Add store"
            renderSheet={closeSheet => <StoreSheet onClose={closeSheet} />}
          />
        }>
        <RowGroup>
          {stores.map(store => (
            <SheetButton
              key={store.id}
              component={ListRow}
              leading={<IconTile icon="storefront-outline" />}
              title={store.name}
              subtitle={`Sells from ${warehouses.find(({id}) => id === store.warehouseId).name}`}
              renderSheet={closeSheet => <StoreSheet store={store} onClose={closeSheet} />}
            />
          ))}
        </RowGroup>
      </Section>
      <Section
        title="Warehouses"
        action={
          <SheetButton
            component={TextButton}
            label="Add warehouse"
            renderSheet={closeSheet => <WarehouseSheet onClose={closeSheet} />}
          />
        }>
        <RowGroup>
          {warehouses.map(warehouse => (
            <SheetButton
              key={warehouse.id}
              component={ListRow}
              leading={<IconTile icon="warehouse" tone="teal" />}
              title={warehouse.name}
              subtitle={describeWarehouse(warehouse)}
              renderSheet={closeSheet => <WarehouseSheet warehouse={warehouse} onClose={closeSheet} />}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
