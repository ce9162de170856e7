import {useState} from 'react';

import {Button, ConfirmSheet, ErrorNotice, showToast} from '../../../components';
import {useUpdateProduct} from '../../../services/api/products';

export function ArchiveButton({product}) {
  const {mutate, isPending, error} = useUpdateProduct();
  const [isConfirming, setIsConfirming] = useState(false);

  function setArchived(archived) {
    const onSuccess = () => {
      setIsConfirming(false);
      showToast(archived ? 'Product archived' : 'Product is for sale again');
    };
    mutate({productId: product.id, archived}, {onSuccess});
  }

  if (product.archived) {
    return (
      <>
        <ErrorNotice error={error} />
        <Button
          label="Restore product"
          icon="restore"
          variant="secondary"
          isLoading={isPending}
          onPress={() => setArchived(false)}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label="Archive product"
        icon="archive-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Archive ${product.name}?`}
          message="It leaves the point of sale. Its stock and history are kept, and you can restore it at any time."
          confirmLabel="Archive"
          isLoading={isPending}
          error={error}
          onConfirm={() => setArchived(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
