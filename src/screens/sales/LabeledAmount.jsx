import {StyleSheet, View} from 'react-native';

import {Text} from '../../components';
import {spacing} from '../../theme';

const TEXT_VARIANTS = {
  normal: {label: 'body', value: 'strong'},
  minor: {label: 'caption', value: 'caption'},
  total: {label: 'heading', value: 'heading'},
};

/** A row of a receipt or of the cart's totals. A `value` that would squeeze `label` moves under it. */
export function LabeledAmount({label, value, emphasis = 'normal', ...viewProps}) {
  const variants = TEXT_VARIANTS[emphasis];
  return (
    <View style={styles.row} {...viewProps}>
      <Text variant={variants.label} style={styles.label}>
        {label}
      </Text>
      <Text variant={variants.value} isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.md},
  label: {flexGrow: 1, flexBasis: '45%'},
});
