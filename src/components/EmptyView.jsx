import {StyleSheet} from 'react-native';

import {Button} from './Button';
import {IconTile} from './Icon';
import {Row, Stack} from './Layout';
import {describeError} from './Notice';
import {ListSkeleton} from './Skeleton';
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

/** The server reports a malformed id in a path under that parameter's name, such as `payable_id`. */
function isMissingRecord({status, fields = {}}) {
  return status === 404 || Object.keys(fields).some(name => name.endsWith('_id'));
}

/** What a screen shows while `query` has no data: `skeleton`, or the error with Retry. */
export function QueryFallback({query, skeleton = <ListSkeleton />}) {
  const {error, refetch} = query;
  if (!error) {
    return skeleton;
  }
  if (isMissingRecord(error)) {
    return (
      <EmptyView
        icon="file-search-outline"
        title="This couldn’t be loaded"
        message="It may have been deleted, or the link may be incomplete."
      />
    );
  }
  const hasAnswer = error.status !== null;
  return (
    <EmptyView
      icon={hasAnswer ? 'alert-circle-outline' : 'cloud-off-outline'}
      tone="warning"
      title={hasAnswer ? 'This couldn’t be loaded' : error.message}
      message={hasAnswer ? describeError(error) : 'Check your connection, then try again.'}>
      <Button label="Retry" icon="refresh" onPress={refetch} />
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
