import {Switch} from 'react-native';

import {useTheme} from '../theme';
import {Row, Stack} from './Layout';
import {Text} from './Text';

export function SwitchField({label, hint, value, onChange}) {
  const {colors} = useTheme();
  return (
    <Row gap="lg">
      <Stack flex={1}>
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </Stack>
      <Switch
        // Unlike View, Switch does not translate `aria-label` for the native side.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{false: colors.fieldBorder, true: colors.primaryFill}}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
      />
    </Row>
  );
}
