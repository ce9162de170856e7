import {Children, Fragment} from 'react';
import {View} from 'react-native';

import {createStyles, radii, spacing} from '../theme';
import {Row, Stack} from './Layout';
import {Text} from './Text';

export function Card({style, ...stackProps}) {
  const styles = useStyles();
  return <Stack style={[styles.card, style]} {...stackProps} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({children, style}) {
  const styles = useStyles();
  return (
    <Card style={[styles.rowGroup, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** `children` under a heading, with an optional `action` beside it. */
export function Section({title, action, children}) {
  return (
    <Stack gap="md">
      <Row canWrap gap="md" justify="space-between">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  rowGroup: {padding: 0, overflow: 'hidden'},
  divider: {height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border},
}));
