import {StyleSheet} from 'react-native';

import {Button} from './Button';
import {IconTile} from './Icon';
import {Row, Stack} from './Layout';
import {Text} from './Text';

/** An illustration, a sentence and what to do next (`children`). `sideIcons` is a pair that flanks `icon`. */
export function EmptyView({icon, sideIcons, tone = 'primary', title, message, children}) {
  return (
    <Stack gap="xl" align="center" justify="center" style={styles.container}>
      <Row gap="md">
        {sideIcons && <IconTile icon={sideIcons[0]} tone="teal" size={54} style={styles.leftTile} />}
        <IconTile icon={icon} tone={tone} size={88} />
        {sideIcons && <IconTile icon={sideIcons[1]} tone="warning" size={54} style={styles.rightTile} />}
      </Row>
      <Stack gap="sm" style={styles.texts}>
        <Text variant="title" align="center" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      {Boolean(children) && (
        <Stack gap="md" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

export function NoResultsView({
  message = 'Check the spelling, or try fewer words.',
  clearLabel = 'Clear search',
  onClear,
}) {
  return (
    <EmptyView icon="magnify" title="No results" message={message}>
      <Button label={clearLabel} variant="secondary" onPress={onClear} />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingVertical: 48},
  leftTile: {transform: [{rotate: '-10deg'}]},
  rightTile: {transform: [{rotate: '10deg'}]},
  texts: {maxWidth: 340},
  title: {fontSize: 22, lineHeight: 28},
  actions: {minWidth: 240},
});
