import {useController} from 'react-hook-form';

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
