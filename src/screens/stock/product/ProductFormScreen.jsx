import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {AppearanceFields} from './AppearanceFields';
import {ArchiveButton} from './ArchiveButton';
import {ProductFallback} from './ProductFallback';
import {BasicFields, CodeFields, StockFields} from './ProductFields';
import {buildFormValues, buildProductFields} from './productFormValues';
import {useSaveProduct} from './useSaveProduct';
import {DiscardGuard, Screen, ScreenHeader, SubmitButton} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useCatalog, useMembership} from '../../../hooks/useWorkspace';
import {findProduct, listCategories} from '../../../services/catalog/catalog';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {usePhotoUpload} from '../../common/PhotoUpload';

function ProductForm({product, scannedBarcode, categories}) {
  const {currencyDigits} = useMembership().company;
  const {warehouseId} = useSellingStore();
  const saveProduct = useSaveProduct(product);
  const [initialValues] = useState(() => ({
    ...buildFormValues(product, currencyDigits),
    ...(!product && {barcode: scannedBarcode ?? '', openingQty: '', warehouseId}),
  }));
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({defaultValues: initialValues});
  const photoUpload = usePhotoUpload({
    purpose: 'product',
    onUploaded: path => form.setValue('photoPath', path, {shouldDirty: true}),
  });

  const submission = useFormSubmit(form, async values => {
    const changedNames = Object.keys(values).filter(name => values[name] !== initialValues[name]);
    await saveProduct(buildProductFields(values, currencyDigits), changedNames);
    setIsSaved(true);
  });

  return (
    <Screen
      isNarrow
      header={<ScreenHeader title={product ? 'Edit product' : 'New product'} />}
      footer={
        <SubmitButton label="Save product" disabled={photoUpload.isUploading} submission={submission} />
      }>
      <OfflineNotice activity="Saving a product" />
      <BasicFields form={form} categories={categories} />
      <StockFields form={form} isNewProduct={!product} />
      <CodeFields form={form} isNewProduct={!product} />
      <AppearanceFields form={form} photoUpload={photoUpload} />
      {product && <ArchiveButton product={product} />}
      <DiscardGuard hasEdits={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}

export function ProductFormScreen({route}) {
  const {productId, barcode} = route.params ?? {};
  const catalogQuery = useCatalog();
  const catalog = catalogQuery.data;
  const product = catalog && findProduct(catalog, productId);
  if (catalog === undefined || (productId && !product)) {
    return <ProductFallback catalogQuery={catalogQuery} />;
  }
  return (
    <ProductForm
      key={productId}
      product={product}
      scannedBarcode={barcode}
      categories={listCategories(catalog.products)}
    />
  );
}
