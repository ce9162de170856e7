import {StyleSheet} from 'react-native';

import {Card, Section, Stack, Text} from '../../components';
import {spacing, useLayout} from '../../theme';

/** A titled card of rows. The title is inside the card in a wide window, and above it elsewhere. */
export function Panel({title, action, emptyMessage, isEmpty, children}) {
  const {isWide} = useLayout();
  const content = isEmpty ? (
    <Stack justify="center" style={styles.empty}>
      <Text color="textMuted" align="center">
        {emptyMessage}
      </Text>
    </Stack>
  ) : (
    children
  );
  if (!isWide) {
    return (
      <Section title={title} action={action}>
        <Card style={styles.card}>{content}</Card>
      </Section>
    );
  }
  return (
    <Card style={[styles.card, styles.wideCard]}>
      <Stack style={styles.innerTitle}>
        <Section title={title} action={action} />
      </Stack>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  wideCard: {flexGrow: 1},
  innerTitle: {padding: spacing.lg, paddingBottom: spacing.sm},
  empty: {flexGrow: 1, padding: spacing.xl},
});
