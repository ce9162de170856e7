import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {RowFrame} from './ListRow';
import {Text} from './Text';

/**
 * @typedef {object} Column
 * @property {string} title
 * @property {(item: any) => any} renderCell Returns a string or an element.
 * @property {number} [flex]
 * @property {boolean} [isNumeric]
 * @property {boolean} [isOptional] CardList shows it only in a wide window.
 */

function Cell({column, children}) {
  return (
    <View style={[styles.cell, {flex: column.flex ?? 1}, column.isNumeric && styles.numeric]}>
      {children}
    </View>
  );
}

/** @param {{columns: Column[]}} props */
export function TableHeader({columns}) {
  return (
    <RowFrame aria-hidden style={styles.header}>
      {columns.map(column => (
        <Cell key={column.title} column={column}>
          <Text variant="badge" color="textMuted">
            {column.title}
          </Text>
        </Cell>
      ))}
    </RowFrame>
  );
}

export function TableRow({columns, item, onPress}) {
  return (
    <RowFrame onPress={onPress} style={styles.row}>
      {columns.map(column => {
        const content = column.renderCell(item);
        return (
          <Cell key={column.title} column={column}>
            {typeof content === 'string' ? (
              <Text numberOfLines={column.isNumeric ? undefined : 2} isTabular={column.isNumeric}>
                {content}
              </Text>
            ) : (
              content
            )}
          </Cell>
        );
      })}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 40, paddingVertical: spacing.sm},
  row: {paddingVertical: spacing.sm},
  cell: {minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  numeric: {justifyContent: 'flex-end'},
});
