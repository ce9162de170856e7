import {StyleSheet} from 'react-native';

import {Card, Section, Stack, Text} from '../../components';
import {spacing, useLayout} from '../../theme';

/** A titled card of rows. The title is above the card on the phone and inside it on the desktop. */
export function Panel({title, action, emptyMessage, isEmpty, children}) {
  const {isDesktop} = useLayout();
  const content = isEmpty ? (
    <Stack justify="center" style={styles.empty}>
      <Text color="textMuted" align="center">
        {emptyMessage}
      </Text>
    </Stack>
  ) : (
    children
  );
  if (!isDesktop) {
    return (
      <Section title={title} action={action}>
        <Card style={styles.card}>{content}</Card>
      </Section>
    );
  }
  return (
    <Card style={[styles.card, styles.desktopCard]}>
      <Stack style={styles.desktopTitle}>
        <Section title={title} action={action} />
      </Stack>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  desktopCard: {flexGrow: 1},
  desktopTitle: {padding: spacing.lg, paddingBottom: spacing.sm},
  empty: {flexGrow: 1, padding: spacing.xl},
});
