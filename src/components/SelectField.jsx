import {useState} from 'react';
import {Keyboard} from 'react-native';

import {useLayout} from '../theme';
import {Field, useFieldStyles} from './Field';
import {Icon} from './Icon';
import {Stack} from './Layout';
import {OptionSheet} from './OptionSheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A field that shows `text` and opens a picker when pressed. */
export function PickerField({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  error,
  hint,
  onPress,
}) {
  const styles = useFieldStyles();
  const {hasLargeText} = useLayout();

  // A sheet does not avoid a keyboard that is already open, and iOS would reopen it afterward.
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={openPicker}
        style={[styles.frame, error && styles.invalidFrame]}>
        <Stack flex={1}>
          <Text color={text ? 'heading' : 'textMuted'} numberOfLines={hasLargeText ? 3 : 1}>
            {text ?? placeholder}
          </Text>
        </Stack>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
    </Field>
  );
}

export function SelectField({options, value, onChange, ...fieldProps}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
