import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {ImportPreview} from './ImportPreview';
import {Button, EmptyView, ErrorNotice, Screen, ScreenHeader} from '../../../components';
import {usePlatform} from '../../../platform';
import {OfflineNotice} from '../../common/ConnectionBanner';

export function ImportScreen({route}) {
  const {pickSpreadsheet} = usePlatform();
  const [document, setDocument] = useState(null);
  const pickFile = useMutation({
    mutationFn: () => pickSpreadsheet(),
    onSuccess: picked => picked && setDocument({...picked, id: createUuid()}),
  });
  if (document !== null) {
    return (
      <ImportPreview
        key={document.id}
        document={document}
        initialWarehouseId={route.params?.warehouseId}
        pickError={pickFile.error}
        onPickFile={() => pickFile.mutate()}
      />
    );
  }
  return (
    <Screen isNarrow header={<ScreenHeader title="Import products" />}>
      <OfflineNotice activity="Importing products" />
      <ErrorNotice error={pickFile.error} />
      <EmptyView
        icon="file-table-outline"
        tone="success"
        sideIcons={['tag-outline', 'barcode']}
        title="Bring your products along"
        message="Use a CSV or Excel file with names and prices, or an export from Square, Loyverse or Shopify. You see a preview first.">
        <Button label="Choose a file" icon="tray-arrow-up" onPress={() => pickFile.mutate()} />
      </EmptyView>
    </Screen>
  );
}
