import {useRef, useState} from 'react';

/**
 * Return `submitForm`, which validates `form` and calls `saveValues`, once at a time. If that rejects,
 * the server's field messages appear under their fields; any other failure is returned as `submitError`.
 */
export function useFormSubmit(form, saveValues) {
  const [submitError, setSubmitError] = useState(null);
  const isRunning = useRef(false);

  function showError(error) {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => typeof form.getValues(name) === 'string',
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name, {message}, {shouldFocus: index === 0}),
    );
    setSubmitError(fieldErrors.length === 0 ? error : null);
  }

  async function submitForm() {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setSubmitError(null);
    await form.handleSubmit(async values => {
      try {
        await saveValues(values);
      } catch (error) {
        showError(error);
      }
    })();
    isRunning.current = false;
  }

  return {submitForm, submitError, isSubmitting: form.formState.isSubmitting};
}
