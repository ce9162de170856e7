import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';

import {
  Button,
  Card,
  Columns,
  FormTextField,
  IconButton,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
  TextButton,
} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {findProduct, searchProducts} from '../../../services/catalog/catalog';
import {parseAmount, parseQty} from '../../../utils/numberInput';
import {formatCount, formatPlural} from '../../../utils/text';
import {AmountField, QtyField} from '../../common/NumberFields';
import {ProductImage} from '../../common/ProductImage';
import {ProductChoiceRow, ProductPickerSheet} from '../../common/ProductPickerSheet';
import {ProductFinder} from '../../common/scanning/ProductFinder';
import {ADJUSTMENT_KINDS} from '../moveKinds';
import {useStockQty} from '../useWarehouses';

const MAX_SEARCH_RESULTS = 6;

const LineCard = observer(function LineCard({kind, product, index, adjustment}) {
  const {form} = adjustment;
  const {currencyDigits} = useMembership().company;
  const warehouseId = useWatch({control: form.control, name: 'warehouseId'});
  const stockQty = useStockQty()(product, warehouseId);
  const {qtyLabel} = ADJUSTMENT_KINDS[kind];
  const nextQtyName = index + 1 < adjustment.lines.length ? `lines.${index + 1}.qty` : undefined;

  return (
    <Card gap="md">
      <Row gap="md">
        <ProductImage product={product} />
        <Stack flex={1}>
          <Text variant="strong">{product.name}</Text>
          <Text variant="caption">{`${product.sku} · ${formatCount(stockQty)} in stock`}</Text>
        </Stack>
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${product.name}`}
          variant="plain"
          onPress={() => adjustment.removeLine(product)}
        />
      </Row>
      <Columns>
        <FormTextField
          form={form}
          name={`lines.${index}.qty`}
          nextName={kind === 'receive' ? `lines.${index}.unitCost` : nextQtyName}
          component={QtyField}
          label={qtyLabel}
          aria-label={`${qtyLabel}, ${product.name}`}
          onChange={() => adjustment.recordEntry(product)}
          validate={text =>
            text ? parseQty(text, {min: kind === 'count' ? 0 : 1}).error : 'Enter how many.'
          }
        />
        {kind === 'receive' && (
          <FormTextField
            form={form}
            name={`lines.${index}.unitCost`}
            nextName={nextQtyName}
            component={AmountField}
            label="Cost each"
            aria-label={`Cost each, ${product.name}`}
            validate={text => parseAmount(text, currencyDigits).error}
          />
        )}
      </Columns>
    </Card>
  );
});

/** The lines of `adjustment`, and the three ways to add one: search, scan and browse. */
export function AdjustmentLines({kind, catalog, adjustment}) {
  const [search, setSearch] = useState('');
  const [isBrowsing, setIsBrowsing] = useState(false);
  const products = useMemo(
    () => catalog.products.filter(product => product.trackStock && !product.archived),
    [catalog.products],
  );
  const {lines} = adjustment;
  const chosenIds = new Set(lines.map(line => line.productId));
  const matches = search.trim() ? searchProducts(products, search).slice(0, MAX_SEARCH_RESULTS) : null;

  function toggleProduct(product) {
    if (chosenIds.has(product.id)) {
      adjustment.removeLine(product);
    } else {
      adjustment.addLine(product);
    }
    setSearch('');
  }

  function addFoundProduct(product) {
    if (!product.trackStock) {
      return {tone: 'warning', message: `Stock isn’t tracked for ${product.name}`};
    }
    return {
      tone: 'success',
      message: product.name,
      detail: `${formatPlural(adjustment.addUnit(product), 'unit')} so far`,
    };
  }

  return (
    <Section
      title={lines.length > 0 ? formatPlural(lines.length, 'product') : 'Products'}
      action={lines.length > 0 && <TextButton label="Choose products" onPress={() => setIsBrowsing(true)} />}>
      <ProductFinder
        catalog={catalog}
        products={products}
        search={search}
        onSearchChange={setSearch}
        onFindProduct={addFoundProduct}
      />
      {matches?.length === 0 && <Text variant="caption">No product with tracked stock matches that.</Text>}
      {matches?.length > 0 && (
        <RowGroup>
          {matches.map(product => (
            <ProductChoiceRow
              key={product.id}
              product={product}
              isChosen={chosenIds.has(product.id)}
              onToggle={toggleProduct}
            />
          ))}
        </RowGroup>
      )}
      {lines.length === 0 && matches === null && (
        <Card gap="md">
          <Text color="textMuted" align="center">
            Search, scan or choose the products. Each scan adds one unit.
          </Text>
          <Button
            label="Choose products"
            icon="format-list-checks"
            variant="secondary"
            onPress={() => setIsBrowsing(true)}
          />
        </Card>
      )}
      {lines.map((line, index) => (
        <LineCard
          key={line.id}
          kind={kind}
          product={findProduct(catalog, line.productId)}
          index={index}
          adjustment={adjustment}
        />
      ))}
      {isBrowsing && (
        <ProductPickerSheet
          products={products}
          chosenIds={chosenIds}
          onToggle={toggleProduct}
          onClose={() => setIsBrowsing(false)}
        />
      )}
    </Section>
  );
}
