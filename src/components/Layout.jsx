import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, useLayout} from '../theme';

/** A column. `gap` names a step of `spacing`; `flex` makes it share the free space of its parent. */
export function Stack({gap, align, justify, flex, style, ...viewProps}) {
  const layout = {gap: spacing[gap], alignItems: align, justifyContent: justify, flex};
  return <View style={[styles.stack, layout, style]} {...viewProps} />;
}

export function Row({align = 'center', canWrap = false, style, ...stackProps}) {
  return <Stack align={align} style={[styles.row, canWrap && styles.wrap, style]} {...stackProps} />;
}

/** Equal columns, which stack on a compact screen. */
export function Columns({gap = 'md', children}) {
  const {isCompact} = useLayout();
  if (isCompact) {
    return <Stack gap={gap}>{children}</Stack>;
  }
  return (
    <Row gap={gap} align="stretch">
      {Children.toArray(children).map(child => (
        <Stack key={child.key} flex={1}>
          {child}
        </Stack>
      ))}
    </Row>
  );
}

/**
 * Fills a row with `children` and then `trailing`. If `trailing` would leave `children` too narrow for
 * their words, it moves under them. With large text only an icon or an IconButton stays beside them.
 */
export function TrailingLayout({trailing, rowGap = 'xs', children}) {
  const {hasLargeText} = useLayout();
  return (
    <View style={[styles.trailingLayout, {rowGap: spacing[rowGap]}]}>
      <View style={[styles.mainContent, {flexBasis: hasLargeText ? '72%' : '40%'}]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {minWidth: 0},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  trailingLayout: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  // With `flexShrink` too, Yoga would ignore `flexBasis`, and the row would never wrap on a phone.
  mainContent: {minWidth: 104, flexGrow: 1, gap: 1},
});
