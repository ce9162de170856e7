import {useState} from 'react';
import {useFormState} from 'react-hook-form';

import {BottomSheet, ConfirmActions} from './BottomSheet';
import {Button} from './Button';
import {SubmitButton} from './Form';
import {ErrorNotice, Notice} from './Notice';

/**
 * A short form in a sheet. Closing it with edits asks first. `submission` comes from `useFormSubmit`.
 * An `outcome` element replaces the form, once there is nothing left to submit.
 */
export function FormSheet({
  title,
  form,
  submission,
  submitLabel = 'Save',
  variant,
  outcome,
  onClose,
  children,
}) {
  const {isDirty} = useFormState({control: form.control});
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  if (outcome) {
    return (
      <BottomSheet title={title} footer={<Button label="OK" onPress={onClose} />} onClose={onClose}>
        {outcome}
      </BottomSheet>
    );
  }

  // The question is not a second sheet: when two stacked Modals close at once, iOS can leave one presented.
  const footer = isConfirmingClose ? (
    <>
      <ErrorNotice error={submission.submitError} />
      <Notice tone="warning" message="Discard changes?" />
      <ConfirmActions
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingClose(false)}
      />
    </>
  ) : (
    <SubmitButton label={submitLabel} variant={variant} submission={submission} />
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}>
      {children}
    </BottomSheet>
  );
}
