import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';

import {AppearanceFields} from './AppearanceFields';
import {ArchiveButton} from './ArchiveButton';
import {ProductFallback} from './ProductFallback';
import {BasicFields, CodeFields, StockFields} from './ProductFields';
import {buildFormValues, buildProductFields} from './productFormValues';
import {DiscardGuard, Screen, ScreenHeader, showToast, SubmitButton} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useCatalog, useMembership} from '../../../hooks/useWorkspace';
import {useCreateProduct, useUpdateProduct} from '../../../services/api/products';
import {findProduct, listCategories} from '../../../services/catalog/catalog';
import {getStockQty} from '../../../utils/stock';
import {formatCount} from '../../../utils/text';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {usePhotoUpload} from '../../common/PhotoUpload';

/** Return `saveProduct(fields, changedNames)`, which updates `product` or, if it is undefined, creates one. */
function useSaveProduct(product) {
  const createProduct = useCreateProduct();
  const updateProduct = useUpdateProduct();
  const [newProductId] = useState(() => createUuid());
  const hasUnansweredAttempt = useRef(false);

  return async function saveProduct(fields, changedNames) {
    if (product) {
      // Sending only the edits keeps what changed meanwhile, such as the average cost.
      const changes = Object.fromEntries(changedNames.map(name => [name, fields[name]]));
      await updateProduct.mutateAsync({productId: product.id, ...changes});
      showToast('Product saved');
      return;
    }
    const createdProduct = await createProduct.mutateAsync({id: newProductId, ...fields}).catch(error => {
      hasUnansweredAttempt.current ||= !error.isRefusal;
      throw error;
    });
    // If the unanswered attempt created the product, the repeat ignored any edits made since.
    if (hasUnansweredAttempt.current) {
      await updateProduct.mutateAsync({
        productId: newProductId,
        ...fields,
        sku: fields.sku.trim() || undefined,
      });
    }
    // An update cannot change the opening stock that such an attempt stored.
    const stockQty = getStockQty(createdProduct, null);
    if (stockQty === (fields.openingStock?.qty ?? 0)) {
      showToast('Product added');
    } else {
      showToast(`Product added with ${formatCount(stockQty)} in stock. Count it to change that.`, 'warning');
    }
  };
}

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
