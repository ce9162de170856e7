import {useState} from 'react';

import {IMPORT_FIELD_LABELS} from './importFields';
import {BottomSheet, Button, SelectField} from '../../../components';

/** Lets the user say which column of the file holds each field. */
export function MappingSheet({layout: {columns, mapping: initialMapping}, onChange, onClose}) {
  const [mapping, setMapping] = useState(initialMapping);
  const options = [
    {value: null, label: 'Not imported'},
    ...columns.map(({header}, index) => ({value: index, label: header || `Column ${index + 1}`})),
  ];

  function applyMapping() {
    onChange(mapping);
    onClose();
  }

  return (
    <BottomSheet
      title="Columns"
      footer={<Button label="Use these columns" onPress={applyMapping} />}
      onClose={onClose}>
      {Object.entries(IMPORT_FIELD_LABELS).map(([field, label]) => {
        const example = columns[mapping[field]]?.example;
        return (
          <SelectField
            key={field}
            label={label}
            hint={example ? `For example: ${example}` : undefined}
            options={options}
            value={mapping[field]}
            onChange={index => setMapping({...mapping, [field]: index})}
          />
        );
      })}
    </BottomSheet>
  );
}
