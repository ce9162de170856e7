import {Pressable, View} from 'react-native';

import {createStyles, sizes, spacing, useLayout} from '../theme';
import {Icon} from './Icon';
import {Row, TrailingLayout} from './Layout';
import {Text} from './Text';

/** The frame of a list or table row. With `onPress` it is a button that highlights. */
export function RowFrame({onPress, style, ...viewProps}) {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.row, style]} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed, hovered}) => [styles.row, (pressed || hovered) && styles.highlighted, style]}
      {...viewProps}
    />
  );
}

/** A pressable row without `trailing` shows a chevron. `children` appear under the subtitle. */
export function ListRow({leading, title, subtitle, trailing, children, ...frameProps}) {
  const {hasLargeText} = useLayout();
  const chevron = frameProps.onPress && <Icon name="chevron-right" color="textMuted" />;
  return (
    <RowFrame {...frameProps}>
      {leading}
      <TrailingLayout trailing={trailing ?? chevron}>
        <Text variant="strong" numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        {children}
      </TrailingLayout>
    </RowFrame>
  );
}

/** A label and its value, as a row of a RowGroup. `children` follow the value. */
export function DetailRow({label, value, children}) {
  const styles = useStyles();
  return (
    <RowFrame style={styles.detailRow}>
      <Text>{label}</Text>
      <Row gap="md" style={styles.detailValue}>
        {value !== undefined && (
          <Text variant="strong" style={styles.detailValue}>
            {value}
          </Text>
        )}
        {children}
      </Row>
    </RowFrame>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -2,
  },
  highlighted: {backgroundColor: colors.surfaceMuted},
  detailRow: {flexWrap: 'wrap', justifyContent: 'space-between', alignContent: 'center'},
  detailValue: {flexShrink: 1, minWidth: 0},
}));
