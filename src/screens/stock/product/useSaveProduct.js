import {useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {showToast} from '../../../components';
import {useCreateProduct, useUpdateProduct} from '../../../services/api/products';
import {getStockQty} from '../../../utils/stock';
import {formatCount} from '../../../utils/text';

/** Return `saveProduct(fields, changedNames)`, which updates `product` or, if it is undefined, creates one. */
export function useSaveProduct(product) {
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
