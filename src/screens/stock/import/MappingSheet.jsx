import {useForm} from 'react-hook-form';

import {IMPORT_FIELD_LABELS} from './importFields';
import {FormField, FormSheet, SelectField} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';

function ColumnField({columns, ...fieldProps}) {
  const example = columns[fieldProps.value]?.example;
  const options = [
    {value: null, label: 'Not imported'},
    ...columns.map(({header}, index) => ({value: index, label: header || `Column ${index + 1}`})),
  ];
  return (
    <SelectField options={options} hint={example ? `For example: ${example}` : undefined} {...fieldProps} />
  );
}

/**
 * Lets the user say which column of the file holds each field. `onChange` does not get the columns that
 * stay as they were, because the server recognizes the stock column anew for each warehouse.
 */
export function MappingSheet({layout: {columns, mapping}, onChange, onClose}) {
  const form = useForm({defaultValues: mapping});
  const submission = useFormSubmit(form, values => {
    const overrides = Object.entries(values).filter(
      ([field, index]) => index === null || index !== mapping[field],
    );
    onChange(Object.fromEntries(overrides));
    onClose();
  });
  return (
    <FormSheet
      title="Columns"
      form={form}
      submission={submission}
      submitLabel="Use these columns"
      onClose={onClose}>
      {Object.entries(IMPORT_FIELD_LABELS).map(([field, label]) => (
        <FormField
          key={field}
          form={form}
          name={field}
          component={ColumnField}
          label={label}
          columns={columns}
        />
      ))}
    </FormSheet>
  );
}
