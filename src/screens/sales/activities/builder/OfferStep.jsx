import {
  Field,
  FormField,
  FormTextField,
  ListRow,
  RowGroup,
  SheetButton,
  Stepper,
} from '../../../../components';
import {useFormatters} from '../../../../hooks/useFormatters';
import {useCatalog} from '../../../../hooks/useWorkspace';
import {findProduct} from '../../../../services/catalog/catalog';
import {PhotoUploadControls} from '../../../common/PhotoUpload';
import {ProductImage} from '../../../common/ProductImage';
import {ProductPickerSheet} from '../../../common/ProductPickerSheet';

function CoverField({value, error, upload}) {
  return (
    <Field label="Cover photo" error={error}>
      <PhotoUploadControls upload={upload} hasPhoto={value !== null} />
    </Field>
  );
}

function ItemsField({value: items, onChange, error}) {
  const {formatMoney} = useFormatters();
  const catalog = useCatalog().data;
  const chosenIds = new Set(items.map(item => item.productId));

  function setQty(productId, qty) {
    onChange(
      items.map(item => (item.productId === productId ? {...item, qty} : item)).filter(item => item.qty > 0),
    );
  }

  function toggleProduct({id, name}) {
    if (chosenIds.has(id)) {
      setQty(id, 0);
    } else {
      onChange([...items, {productId: id, name, qty: 1}]);
    }
  }

  function renderItem({productId, name, qty}) {
    const product = catalog && findProduct(catalog, productId);
    return (
      <ListRow
        key={productId}
        leading={<ProductImage product={product ?? {name}} />}
        title={name}
        subtitle={product && `${formatMoney(product.price)} each`}
        trailing={<Stepper name={name} value={qty} onChange={newQty => setQty(productId, newQty)} />}
      />
    );
  }

  return (
    <Field label="What one order contains" error={error}>
      {items.length > 0 && <RowGroup>{items.map(renderItem)}</RowGroup>}
      <SheetButton
        label="Choose products"
        icon="format-list-checks"
        variant="secondary"
        disabled={catalog === undefined}
        renderSheet={closeSheet => (
          <ProductPickerSheet
            products={catalog.products.filter(product => !product.archived)}
            chosenIds={chosenIds}
            onToggle={toggleProduct}
            onClose={closeSheet}
          />
        )}
      />
    </Field>
  );
}

export function OfferStep({draft: {form}, photoUpload}) {
  return (
    <>
      <FormField form={form} name="coverPath" component={CoverField} upload={photoUpload} />
      <FormTextField
        form={form}
        name="title"
        label="Title"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={120}
        enterKeyHint="done"
      />
      <FormField form={form} name="items" component={ItemsField} />
      <FormTextField
        form={form}
        name="description"
        label="Description"
        placeholder="Optional"
        multiline
        maxLength={2000}
      />
    </>
  );
}
