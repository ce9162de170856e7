import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {useMembership} from '../../../../hooks/useWorkspace';
import {useSaveDraft} from '../../../../services/api/activities';
import {isPositive} from '../../../../utils/money';
import {formatAmountInput, parseAmount, parseQty} from '../../../../utils/numberInput';

const AUTOSAVE_DELAY_MS = 500;

export function validatePrice(text, currencyDigits) {
  const {value, error} = parseAmount(text, currencyDigits);
  return error ?? (isPositive(value) ? undefined : 'Enter a price above zero.');
}

export function validateEnd(end, {start}) {
  return start && end && Date.parse(end) <= Date.parse(start)
    ? 'Choose an end that is after the start.'
    : undefined;
}

/** A value that is not valid yet is saved as missing, so that the rest of the draft is still saved. */
function buildDraftRequest(values, currencyDigits) {
  return {
    ...values,
    price: validatePrice(values.price, currencyDigits)
      ? null
      : parseAmount(values.price, currencyDigits).value,
    cap: parseQty(values.cap).value ?? null,
    end: validateEnd(values.end, values) ? null : values.end,
  };
}

/** The form of the draft `activity`, which saves itself after each pause in editing and when it closes. */
export function useDraft(activity) {
  const {currencyDigits} = useMembership().company;
  const {mutateAsync, error} = useSaveDraft(activity.id);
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
  const [savedText, setSavedText] = useState(requestText);
  const isDeleted = useRef(false);
  const isSaved = requestText === savedText;

  async function saveDraft() {
    if (!isSaved && !isDeleted.current) {
      await mutateAsync(request);
      setSavedText(requestText);
    }
  }

  // A failure is reported through `saveError`.
  const saveInBackground = () => saveDraft().catch(() => {});
  const autosaveDraft = useEffectEvent(saveInBackground);
  useEffect(() => {
    const timer = setTimeout(() => autosaveDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [requestText, savedText]);
  useEffect(() => () => void autosaveDraft(), []);

  return {
    form,
    request,
    isSaved,
    saveError: isSaved ? null : error,
    saveDraft,
    saveInBackground,
    markDeleted: () => void (isDeleted.current = true),
  };
}
