import {useIsFocused, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useController} from 'react-hook-form';

import {ConfirmSheet} from './BottomSheet';
import {Button} from './Button';
import {ErrorNotice} from './Notice';
import {TextField} from './TextField';

/** Return a `validate` function that refuses blank text with `message`. */
export function requireText(message) {
  return text => (text?.trim() ? undefined : message);
}

/**
 * Binds a TextField, or the text `component` given, to the field `name` of a react-hook-form `form`.
 * `validate(text)` returns an error message or undefined. The Next key moves to the field `nextName`.
 */
export function FormTextField({
  form,
  name,
  validate,
  nextName,
  component: Component = TextField,
  ...fieldProps
}) {
  const {field, fieldState} = useController({control: form.control, name, rules: {validate}});
  const {onChange, ...inputProps} = field;
  const nextKeyProps = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <Component
      {...inputProps}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...nextKeyProps}
      {...fieldProps}
    />
  );
}

/** Binds a `component` that takes `value`, `onChange` and `error` to the field `name` of `form`. */
export function FormField({form, name, validate, component: Component, ...fieldProps}) {
  const {field, fieldState} = useController({control: form.control, name, rules: {validate}});
  return (
    <Component
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

/** A form's main button under its failure, if any. `submission` is the result of `useFormSubmit`. */
export function SubmitButton({submission, ...buttonProps}) {
  return (
    <>
      <ErrorNotice error={submission.submitError} onRetry={submission.submitForm} />
      <Button isLoading={submission.isSubmitting} onPress={submission.submitForm} {...buttonProps} />
    </>
  );
}

export function DiscardSheet(props) {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}

/**
 * While `hasEdits`, asks before the screen is left, and calls any `onDiscard` if the user confirms.
 * Once `isSaved`, calls `onLeave`, which by default goes back.
 */
export function DiscardGuard({hasEdits, isSaved = false, onDiscard, onLeave}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasEdits && !isSaved, ({data}) => setBlockedAction(data.action));
  const isFocused = useIsFocused();
  const leaveScreen = useEffectEvent(() => (onLeave ? onLeave() : navigation.goBack()));
  useEffect(() => {
    if (isSaved && isFocused) {
      leaveScreen();
    }
  }, [isFocused, isSaved]);

  return (
    blockedAction && (
      <DiscardSheet
        onConfirm={() => {
          setBlockedAction(null);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
