import {useWatch} from 'react-hook-form';

import {SuggestionField} from './SuggestionField';
import {requireText} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useSuppliers} from '../../services/api/finance';
import {useLayout} from '../../theme';

export const DEFAULT_PAYMENT_TERM_DAYS = 30;

export function SupplierField({form, name, ...fieldProps}) {
  const {isPhone} = useLayout();
  const search = useDebouncedValue(useWatch({control: form.control, name}).trim());
  const suggestions = useSuppliers(search).data?.items.map(supplier => supplier.name) ?? [];
  return (
    <SuggestionField
      form={form}
      name={name}
      label="Supplier"
      maxLength={120}
      autoCapitalize="words"
      suggestions={suggestions}
      suggestionLayout={isPhone ? 'scroll' : 'wrap'}
      validate={requireText('Enter the supplier.')}
      {...fieldProps}
    />
  );
}
