import {ProductFallback} from './ProductFallback';
import {describeMargin} from './productFormValues';
import {
  Button,
  Card,
  DetailRow,
  Figure,
  Row,
  RowGroup,
  ScreenHeader,
  Section,
  Stack,
  StatusBadge,
  SummaryBesideList,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useCatalog, useMembership, usePermission} from '../../../hooks/useWorkspace';
import {useStockMoves} from '../../../services/api/stock';
import {findProduct} from '../../../services/catalog/catalog';
import {useLayout} from '../../../theme';
import {formatTaxRate} from '../../../utils/tax';
import {formatCount} from '../../../utils/text';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {ProductImage} from '../../common/ProductImage';
import {AdjustmentShortcuts} from '../AdjustmentShortcuts';
import {MoveList} from '../MoveList';
import {StockQty} from '../StockQty';
import {useOwnWarehouses} from '../useWarehouses';

function ProductSummary({product}) {
  const {company} = useMembership();
  const {formatMoney} = useFormatters();
  const {hasLargeText} = useLayout();
  const warehouses = useOwnWarehouses();
  return (
    <Stack gap="lg">
      <ConnectionBanner />
      <Card>
        <Row canWrap gap="lg">
          <ProductImage product={product} height={88} />
          <Stack gap="xs" align="flex-start" style={hasLargeText ? {width: '100%'} : {flex: 1}}>
            <Text variant="heading">{product.name}</Text>
            <Figure variant="title">{formatMoney(product.price)}</Figure>
            {product.archived && <StatusBadge label="Archived" icon="archive-outline" />}
          </Stack>
        </Row>
      </Card>
      {product.trackStock && <AdjustmentShortcuts productId={product.id} />}
      {product.trackStock && (
        <Section title="In stock">
          <RowGroup>
            {warehouses.map(({id, name}) => (
              <DetailRow key={id} label={name}>
                <StockQty product={product} warehouseId={id} />
              </DetailRow>
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Details">
        <RowGroup>
          {product.cost && (
            <DetailRow
              label={product.trackStock ? 'Average cost' : 'Cost'}
              value={formatMoney(product.cost)}
            />
          )}
          {product.cost && <DetailRow label="Margin" value={describeMargin(product, company)} />}
          {product.taxRate && (
            <DetailRow
              label={product.taxRate.isIncluded ? 'Tax included' : 'Tax added'}
              value={formatTaxRate(product.taxRate)}
            />
          )}
          <DetailRow label="SKU" value={product.sku} />
          {product.barcode && <DetailRow label="Barcode" value={product.barcode} />}
          {product.category && <DetailRow label="Category" value={product.category} />}
          {product.trackStock ? (
            <DetailRow label="Low-stock alert" value={`At ${formatCount(product.lowStockAt)} or fewer`} />
          ) : (
            <DetailRow label="Stock" value="Not tracked" />
          )}
        </RowGroup>
      </Section>
    </Stack>
  );
}

export function ProductOverviewScreen({navigation, route}) {
  const {productId} = route.params;
  const canEdit = usePermission('manage_products');
  const catalogQuery = useCatalog();
  const movesQuery = useStockMoves({productId});
  const product = catalogQuery.data && findProduct(catalogQuery.data, productId);
  if (product === undefined) {
    return <ProductFallback catalogQuery={catalogQuery} />;
  }

  const header = (
    <ScreenHeader title="Product">
      {canEdit && (
        <Button
          label="Edit"
          icon="pencil-outline"
          variant="secondary"
          isSmall
          onPress={() => navigation.navigate('ProductForm', {productId})}
        />
      )}
    </ScreenHeader>
  );
  const emptyHistory = (
    <Card>
      <Text color="textMuted" align="center">
        Deliveries, sales and counts of this product will be listed here.
      </Text>
    </Card>
  );

  function renderHistory(inlineSummary) {
    const listHeader = (
      <Stack gap="lg">
        {inlineSummary}
        <Section title="History" />
      </Stack>
    );
    return <MoveList query={movesQuery} header={listHeader} emptyView={emptyHistory} />;
  }

  return (
    <SummaryBesideList
      header={header}
      summary={<ProductSummary product={product} />}
      renderList={renderHistory}
    />
  );
}
