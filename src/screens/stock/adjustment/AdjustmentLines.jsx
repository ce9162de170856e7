import {useMemo, useState} from 'react';

import {LineList} from './LineList';
import {Button, Card, RowGroup, Section, Text, TextButton} from '../../../components';
import {searchProducts} from '../../../services/catalog/catalog';
import {formatPlural} from '../../../utils/text';
import {ProductChoiceRow, ProductPickerSheet} from '../../common/ProductPickerSheet';
import {ProductFinder} from '../../common/scanning/ProductFinder';

const MAX_SEARCH_RESULTS = 6;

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
      {lines.length > 0 && <LineList kind={kind} catalog={catalog} adjustment={adjustment} />}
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
