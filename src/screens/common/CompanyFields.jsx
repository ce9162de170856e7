import {Field, FormField, FormTextField, requireText, SegmentedControl, SelectField} from '../../components';

const PAY_PERIOD_OPTIONS = [
  {value: 'monthly', label: 'Monthly'},
  {value: 'biweekly', label: 'Every two weeks'},
];

export function CompanyFields({form, localeOptions: {currencies, timezones}}) {
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label="Company name"
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
        validate={requireText('Enter your company’s name.')}
      />
      <FormField
        form={form}
        name="currency"
        component={SelectField}
        label="Currency"
        hint="It can’t be changed after your first sale."
        options={currencies.map(({code, name, symbol}) => ({
          value: code,
          label: name,
          detail: symbol === code ? code : `${code} · ${symbol}`,
        }))}
        validate={requireText('Choose a currency.')}
      />
      <FormField
        form={form}
        name="timezone"
        component={SelectField}
        label="Time zone"
        hint="Decides when your business day starts and ends."
        options={timezones.map(({name, aliases, city, country}) => ({
          value: name,
          label: city,
          detail: country,
          keywords: [name, ...aliases].join(' '),
        }))}
        validate={requireText('Choose a time zone.')}
      />
      <Field label="Pay period">
        <FormField
          form={form}
          name="payPeriod"
          component={SegmentedControl}
          label="Pay period"
          options={PAY_PERIOD_OPTIONS}
        />
      </Field>
    </>
  );
}
