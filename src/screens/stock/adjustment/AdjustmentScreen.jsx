import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {BillFields} from './BillFields';
import {decodeLinesParam} from './linesParam';
import {
  Button,
  Card,
  DiscardGuard,
  EmptyView,
  Notice,
  QueryFallback,
  Screen,
  ScreenHeader,
  showToast,
  SubmitButton,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useCatalog, usePermission} from '../../../hooks/useWorkspace';
import {findProduct} from '../../../services/catalog/catalog';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {NoProductsView} from '../../common/NoProductsView';
import {ReasonField} from '../../common/SuggestionField';
import {ADJUSTMENT_KINDS} from '../moveKinds';
import {AdjustmentLines} from './AdjustmentLines';
import {CountReviewSheet} from './CountReviewSheet';
import {useAdjustmentForm} from './useAdjustmentForm';
import {useSaveAdjustment} from './useSaveAdjustment';
import {useStoredCount} from './useStoredCount';
import {WarehouseFields} from './WarehouseFields';

/** Attach a refusal that names a product, such as "Only 3 left", to the quantity field of its line. */
function attachErrorToLine(error, lines) {
  const index = lines.findIndex(line => line.productId === error.details?.productId);
  return index === -1 ? error : Object.assign(error, {fields: {[`lines.${index}.qty`]: error.message}});
}

/** This is not a sheet, because iOS cannot present one while the review sheet is being dismissed. */
function EarlierAttemptScreen({title}) {
  const navigation = useNavigation();
  return (
    <Screen isNarrow header={<ScreenHeader title={title} />}>
      <EmptyView
        icon="history"
        tone="warning"
        title="Your first try was saved"
        message="It reached the server after all, so the edits you made since were not saved. Check the stock history, then record the difference.">
        <Button label="OK" onPress={navigation.goBack} />
      </EmptyView>
    </Screen>
  );
}

function AdjustmentForm({catalog, params: {kind, productId, lines, warehouseId}}) {
  const labels = ADJUSTMENT_KINDS[kind];
  const canAddBill = usePermission('manage_finance');
  const {formatInstant} = useFormatters();
  const saveAdjustment = useSaveAdjustment();
  const linkedLines = decodeLinesParam(lines ?? productId).map(line => ({
    ...line,
    product: findProduct(catalog, line.productId),
  }));
  const adjustment = useAdjustmentForm({
    kind,
    initialLines: linkedLines.filter(line => line.product?.trackStock),
    initialWarehouseId: warehouseId,
  });
  const {form} = adjustment;
  const isStocktake = kind === 'count' && productId === undefined;
  const {restoredStartedAt, removeStoredCount} = useStoredCount({form, catalog, isEnabled: isStocktake});
  const [step, setStep] = useState('editing');

  const submission = useFormSubmit(form, async values => {
    const isSaved = await saveAdjustment(adjustment.buildRequest(values))
      .catch(error => Promise.reject(attachErrorToLine(error, values.lines)))
      .finally(() => setStep('editing'));
    if (isSaved) {
      removeStoredCount();
      showToast(labels.successMessage);
      setStep('saved');
    } else {
      setStep('savedEarlier');
    }
  });
  const reviewCount = form.handleSubmit(() => setStep('review'));

  if (step === 'savedEarlier') {
    return <EarlierAttemptScreen title={labels.title} />;
  }

  const footer = (
    <SubmitButton
      label={labels.submitLabel}
      disabled={adjustment.lines.length === 0}
      submission={submission}
      onPress={kind === 'count' ? reviewCount : submission.submitForm}
    />
  );

  return (
    <Screen isNarrow header={<ScreenHeader title={labels.title} />} footer={footer}>
      <OfflineNotice activity="Saving a stock change" />
      {restoredStartedAt && (
        <Notice
          icon="history"
          message="Your unfinished count is back"
          detail={`You started it on ${formatInstant(restoredStartedAt, 'dayAndTime')}.`}
        />
      )}
      <Card gap="lg">
        <WarehouseFields form={form} isTransfer={kind === 'transfer'} />
        <ReasonField form={form} suggestions={labels.reasons} suggestionLayout="scroll" />
      </Card>
      <AdjustmentLines kind={kind} catalog={catalog} adjustment={adjustment} />
      {kind === 'receive' && canAddBill && adjustment.lines.length > 0 && <BillFields form={form} />}
      {step === 'review' && (
        <CountReviewSheet
          values={form.getValues()}
          catalog={catalog}
          submission={submission}
          onClose={() => setStep('editing')}
        />
      )}
      <DiscardGuard
        hasEdits={form.formState.isDirty}
        isSaved={step === 'saved'}
        onDiscard={removeStoredCount}
      />
    </Screen>
  );
}

export function AdjustmentScreen({route}) {
  const catalogQuery = useCatalog();
  if (catalogQuery.data?.products.length > 0) {
    return <AdjustmentForm key={route.params.kind} catalog={catalogQuery.data} params={route.params} />;
  }
  return (
    <Screen isNarrow header={<ScreenHeader title={ADJUSTMENT_KINDS[route.params.kind].title} />}>
      {catalogQuery.data ? <NoProductsView /> : <QueryFallback query={catalogQuery} />}
    </Screen>
  );
}
