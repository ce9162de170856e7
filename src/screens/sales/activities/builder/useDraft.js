import {reaction} from 'mobx';
import {useEffect, useEffectEvent, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {useAppStore} from '../../../../hooks/useAppStore';
import {useMembership} from '../../../../hooks/useWorkspace';
import {useSaveDraft} from '../../../../services/api/activities';
import {formatAmountInput, parsePositiveAmount, parseQty} from '../../../../utils/numberInput';

const AUTOSAVE_DELAY_MS = 500;

export function validateEnd(end, {start}) {
  return start && end && Date.parse(end) <= Date.parse(start)
    ? 'Choose an end that is after the start.'
    : undefined;
}

/** A value that is not valid yet is saved as missing, so that the rest of the draft is still saved. */
function buildDraftRequest(values, currencyDigits) {
  return {
    ...values,
    price: parsePositiveAmount(values.price, currencyDigits).value ?? null,
    cap: parseQty(values.cap).value ?? null,
    end: validateEnd(values.end, values) ? null : values.end,
  };
}

function serializeItems({items}) {
  return JSON.stringify(items.map(({productId, qty}) => [productId, qty]));
}

/** The server computed the figures of `activity`. Each is null while its inputs differ in `request`. */
function selectCurrentFigures(activity, request) {
  const {listPrice, stockCoverage, unitCost, unitMargin, marginPercent} = activity;
  const hasSameItems = serializeItems(activity) === serializeItems(request);
  return {
    listPrice: hasSameItems ? listPrice : null,
    stockCoverage: hasSameItems && activity.storeId === request.storeId ? stockCoverage : null,
    margin: hasSameItems && activity.price === request.price ? {unitCost, unitMargin, marginPercent} : null,
  };
}

/** The form of the draft `activity`, which saves itself after each pause in editing and on reconnection. */
export function useDraft(activity) {
  const {connection} = useAppStore();
  const {currencyDigits} = useMembership().company;
  const save = useSaveDraft(activity.id);
  const {title, description, coverPath, storeId, items, price, cap, start, end} = activity;
  const form = useForm({
    mode: 'onChange',
    defaultValues: {
      title,
      description,
      coverPath,
      storeId,
      items,
      start,
      end,
      price: price ? formatAmountInput(price, currencyDigits) : '',
      cap: String(cap ?? ''),
    },
  });
  const request = buildDraftRequest(useWatch({control: form.control}), currencyDigits);
  const requestText = JSON.stringify(request);
  const [initialRequest] = useState(request);
  const [isDeleted, setIsDeleted] = useState(false);
  // The comparison is with the last request sent, because one that is pending or failed may yet be stored.
  const isSent = requestText === JSON.stringify(save.variables ?? initialRequest);

  const autosaveDraft = useEffectEvent(() => {
    if (!isDeleted && (!isSent || save.isError)) {
      save.mutate(request);
    }
  });
  useEffect(() => {
    const timer = setTimeout(() => autosaveDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [requestText]);
  useEffect(
    () =>
      reaction(
        () => connection.isOffline,
        isOffline => !isOffline && autosaveDraft(),
      ),
    [connection],
  );

  return {
    form,
    request,
    figures: selectCurrentFigures(activity, request),
    isSaved: isSent && !save.isPending && !save.isError,
    saveError: save.error,
    saveDraft: () => save.mutateAsync(request),
    saveInBackground: () => save.mutate(request),
    isDeleted,
    markDeleted: () => setIsDeleted(true),
  };
}
