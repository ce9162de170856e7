import {ImportPreview} from './ImportPreview';
import {useDocumentPicker} from './useDocumentPicker';
import {Button, EmptyView, Notice, Screen, ScreenHeader, Text} from '../../../components';
import {MAX_IMPORT_MEGABYTES} from '../../../services/api/productImports';
import {OfflineNotice} from '../../common/ConnectionBanner';

export function ImportScreen({route}) {
  const {document, pickError, pickDocument} = useDocumentPicker();
  if (document !== null) {
    return (
      <ImportPreview
        key={document.id}
        document={document}
        initialWarehouseId={route.params?.warehouseId}
        pickError={pickError}
        onPickFile={pickDocument}
      />
    );
  }
  return (
    <Screen isNarrow header={<ScreenHeader title="Import products" />}>
      <OfflineNotice activity="Importing products" />
      {pickError && <Notice tone="danger" message={pickError} />}
      <EmptyView
        icon="file-table-outline"
        tone="success"
        sideIcons={['tag-outline', 'barcode']}
        title="Bring your products along"
        message="Use a CSV or Excel file with names and prices, or an export from Square, Loyverse or Shopify. You see a preview first.">
        <Button label="Choose a file" icon="tray-arrow-up" onPress={pickDocument} />
        <Text variant="caption" align="center">{`Up to ${MAX_IMPORT_MEGABYTES} MB`}</Text>
      </EmptyView>
    </Screen>
  );
}
