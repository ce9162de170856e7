import {useContext, useState} from 'react';
import {TextInput, View} from 'react-native';

import {createStyles, fonts, sizes, spacing, useTheme} from '../theme';
import {IconButton} from './Button';
import {Field, useFieldStyles} from './Field';
import {Icon} from './Icon';
import {MaxFontScaleContext, Text} from './Text';

/**
 * A labeled text input. `prefix` is text, `icon` an icon name, and `accessory` an IconButton at the end.
 * With `isErrorHidden`, `error` only marks the frame, and the caller shows its text.
 */
export function TextField({
  label,
  isLabelHidden = false,
  isErrorHidden = false,
  error,
  hint,
  icon,
  prefix,
  accessory,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const {colors, isDark} = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const stateStyle = error
    ? [fieldStyles.invalidFrame, isFocused && fieldStyles.focusedInvalidFrame]
    : isFocused && fieldStyles.focusedFrame;

  return (
    <Field label={isLabelHidden ? null : label} error={!isErrorHidden && error} hint={hint}>
      <View style={[fieldStyles.frame, stateStyle]}>
        {icon && <Icon name={icon} color="textMuted" />}
        {prefix && (
          <Text color="textMuted" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

export function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide password' : 'Show password'}
      variant="plain"
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={toggle}
      {...props}
    />
  );
}

export function SearchField({label, placeholder = label, ...fieldProps}) {
  const clearButton = fieldProps.value !== '' && (
    <IconButton
      icon="close-circle"
      label="Clear"
      variant="plain"
      onPress={() => fieldProps.onChangeText('')}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={120}
      accessory={clearButton}
      {...fieldProps}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.heading,
  },
  multilineInput: {minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top'},
  prefix: {flexShrink: 0},
  accessory: {marginRight: -spacing.md},
}));
