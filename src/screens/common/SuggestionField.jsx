import {useWatch} from 'react-hook-form';

import {ChipGroup, FormTextField, requireText, Stack} from '../../components';

/** A text field of `form` with `suggestions` under it that fill it in one tap. */
export function SuggestionField({form, name, suggestions, suggestionLayout, ...fieldProps}) {
  const value = useWatch({control: form.control, name});
  return (
    <Stack gap="md">
      <FormTextField form={form} name={name} {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipGroup
          label="Suggestions"
          layout={suggestionLayout}
          options={suggestions.map(suggestion => ({value: suggestion, label: suggestion}))}
          value={value}
          onChange={suggestion => form.setValue(name, suggestion, {shouldDirty: true, shouldValidate: true})}
        />
      )}
    </Stack>
  );
}

export function ReasonField(props) {
  return (
    <SuggestionField
      name="reason"
      label="Reason"
      maxLength={500}
      enterKeyHint="done"
      validate={requireText('Enter a reason.')}
      {...props}
    />
  );
}
