import {useState} from 'react';

import {TaxRateSheet} from './TaxRateSheet';
import {
  ActionSheet,
  Button,
  CardList,
  EmptyView,
  HeaderButton,
  IconButton,
  IconTile,
  ListRow,
  QueryFallback,
  Row,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../components';
import {deleteTaxRate, useTaxRateMutation, useTaxRates} from '../../../services/api/taxRates';
import {useLayout} from '../../../theme';
import {formatTaxRate} from '../../../utils/tax';
import {formatCount, formatPlural, joinParts} from '../../../utils/text';
import {ConnectionBanner} from '../../common/ConnectionBanner';

export function TaxRatesScreen() {
  const {isCompact} = useLayout();
  const query = useTaxRates();
  const removeRate = useTaxRateMutation(deleteTaxRate);
  const [sheetProps, setSheetProps] = useState(null);
  const [deletedRate, setDeletedRate] = useState(null);
  const addProps = {icon: 'plus', onPress: () => setSheetProps({existingRates: query.data})};

  const renderRow = taxRate => (
    <ListRow
      leading={!isCompact && <IconTile icon="percent-outline" tone="warning" />}
      title={taxRate.name}
      subtitle={joinParts([
        `${formatCount(Number(taxRate.percent))}% ${taxRate.isIncluded ? 'included' : 'added'}`,
        formatPlural(taxRate.productCount, 'product'),
        taxRate.isDefault && 'default',
      ])}
      trailing={
        <Row>
          <IconButton
            icon="pencil-outline"
            variant="plain"
            label={`Edit ${formatTaxRate(taxRate)}`}
            onPress={() => setSheetProps({taxRate})}
          />
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={`Delete ${formatTaxRate(taxRate)}`}
            onPress={() => setDeletedRate(taxRate)}
          />
        </Row>
      }
    />
  );
  const emptyView = (
    <EmptyView
      icon="percent-outline"
      tone="warning"
      sideIcons={['receipt-text-outline', 'bank-outline']}
      title="Tax is off"
      message="Add a rate to show tax on receipts and keep it out of your income.">
      <Button label="Add a tax rate" {...addProps} />
    </EmptyView>
  );

  return (
    <Screen
      isNarrow
      hasOwnList
      header={
        <>
          <ScreenHeader title="Tax rates">
            {query.data?.length > 0 && <HeaderButton label="New tax rate" variant="primary" {...addProps} />}
          </ScreenHeader>
          <ConnectionBanner />
        </>
      }>
      <CardList
        items={query.data ?? []}
        renderRow={renderRow}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
      {sheetProps && <TaxRateSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
      {deletedRate && (
        <ActionSheet
          title={`Delete ${formatTaxRate(deletedRate)}?`}
          message={`${formatPlural(deletedRate.productCount, 'product')} will be sold without tax. Past sales don’t change.`}
          confirmLabel="Delete rate"
          onConfirm={() => removeRate.mutateAsync(deletedRate).then(() => showToast('Tax rate deleted'))}
          onClose={() => setDeletedRate(null)}
        />
      )}
    </Screen>
  );
}
