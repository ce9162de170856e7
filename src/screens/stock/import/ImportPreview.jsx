import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {IMPORT_FIELD_LABELS} from './importFields';
import {ImportRow, ROW_ACTIONS} from './ImportRow';
import {MappingSheet} from './MappingSheet';
import {
  Button,
  Card,
  CardList,
  ErrorNotice,
  FigureRow,
  IconTile,
  ListRow,
  ListSkeleton,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  SelectField,
  SwitchField,
  Text,
} from '../../../components';
import {useImportPreview, useImportProducts} from '../../../services/api/productImports';
import {formatCount, formatPlural} from '../../../utils/text';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {buildEntityOptions} from '../../common/labels';
import {useOwnWarehouses} from '../useWarehouses';

function ImportCounts({result: {newCount, changedCount, unchangedCount, refusedCount, rows}}) {
  const counts = {New: newCount, Changed: changedCount, Same: unchangedCount, 'Left out': refusedCount};
  const figures = Object.entries(counts).map(([label, count]) => ({label, text: formatCount(count)}));
  return (
    <Card gap="md">
      <FigureRow figures={figures} />
      {rows.length < newCount + changedCount + refusedCount && (
        <Text variant="caption">Only the first rows of each kind are listed.</Text>
      )}
    </Card>
  );
}

function describeMapping(mapping) {
  const labels = Object.entries(IMPORT_FIELD_LABELS).flatMap(([field, label]) =>
    mapping[field] === null ? [] : [label],
  );
  return labels.join(', ') || 'None chosen yet';
}

/** An import changes nothing if an earlier attempt succeeded and its response was lost. */
function describeImport(productCount) {
  return productCount > 0
    ? `${formatPlural(productCount, 'product')} imported`
    : 'These products have already been imported';
}

/** Shows what importing `document` would do, then does it. */
export function ImportPreview({document, initialWarehouseId, pickError, onPickFile}) {
  const navigation = useNavigation();
  const warehouses = useOwnWarehouses();
  const [options, setOptions] = useState({
    warehouseId: (warehouses.find(({id}) => id === initialWarehouseId) ?? warehouses[0]).id,
    mapping: {},
    replacesStock: false,
  });
  const [isMapping, setIsMapping] = useState(false);
  const preview = useImportPreview(document.file, {documentId: document.id, ...options});
  const importFile = useImportProducts();
  const result = importFile.data ?? preview.data;
  const lacksColumn = preview.error?.code === 'column_required';
  const layout = lacksColumn ? preview.error.details : preview.data;
  const productCount = result ? result.newCount + result.changedCount : 0;
  const changeOption = name => value => {
    // Retry must not import with options that have had no preview.
    importFile.reset();
    setOptions({...options, [name]: value});
  };
  const startImport = () => importFile.mutate({file: document.file, ...options, dryRun: false});

  const settings = (
    <>
      <OfflineNotice activity="Importing products" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="file-table-outline" tone="success" />}
          title={document.name}
          subtitle="Choose another file"
          onPress={onPickFile}
        />
        {layout && (
          <ListRow
            leading={<IconTile icon="table-column" tone="indigo" />}
            title="Columns"
            subtitle={describeMapping(layout.mapping)}
            onPress={() => setIsMapping(true)}
          />
        )}
      </RowGroup>
      {pickError && <Notice tone="danger" message={pickError} />}
      {warehouses.length > 1 && (
        <SelectField
          label="Warehouse for the stock"
          options={buildEntityOptions(warehouses)}
          value={options.warehouseId}
          onChange={changeOption('warehouseId')}
        />
      )}
      {(options.replacesStock || result?.stockDifferenceCount > 0) && (
        <SwitchField
          label="Replace the stock of existing products"
          hint="Some quantities in the file differ from yours. Use them only if they’re a fresh count."
          value={options.replacesStock}
          onChange={changeOption('replacesStock')}
        />
      )}
      <ErrorNotice error={preview.error} onRetry={preview.refetch} />
    </>
  );

  function renderFooter() {
    if (importFile.isSuccess) {
      return <Button label="Done" onPress={navigation.goBack} />;
    }
    if (lacksColumn) {
      return <Button label="Choose columns" onPress={() => setIsMapping(true)} />;
    }
    const disabledLabel = preview.isFetching ? 'Checking the file…' : 'Nothing to import';
    return (
      <>
        <ErrorNotice error={importFile.error} onRetry={startImport} />
        <Button
          label={productCount > 0 ? `Import ${formatPlural(productCount, 'product')}` : disabledLabel}
          disabled={productCount === 0}
          isLoading={importFile.isPending}
          onPress={startImport}
        />
      </>
    );
  }

  return (
    <Screen isNarrow hasOwnList header={<ScreenHeader title="Import products" />} footer={renderFooter()}>
      <CardList
        header={
          <>
            {importFile.isSuccess && <Notice tone="success" message={describeImport(productCount)} />}
            {importFile.isPending && <Notice message="Importing…" detail={document.name} />}
            {(importFile.isIdle || importFile.isError) && settings}
            {result && <ImportCounts result={result} />}
          </>
        }
        items={result?.rows.map(row => ({...row, id: String(row.rowNumber)})) ?? []}
        renderRow={row => <ImportRow row={row} />}
        getSectionTitle={row => ROW_ACTIONS[row.action].title}
        emptyView={preview.isFetching ? <ListSkeleton /> : null}
      />
      {isMapping && layout && (
        <MappingSheet
          layout={layout}
          onChange={overrides => changeOption('mapping')({...options.mapping, ...overrides})}
          onClose={() => setIsMapping(false)}
        />
      )}
    </Screen>
  );
}
