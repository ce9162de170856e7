import {StyleSheet} from 'react-native';

import {radii, sizes, spacing, useTint} from '../theme';
import {IconButton, TextButton} from './Button';
import {Icon} from './Icon';
import {Row, Stack, TrailingLayout} from './Layout';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An inline message on the tint of `tone`. `action` is `{label, onPress}`. */
export function Notice({message, detail, tone = 'primary', icon = DEFAULT_ICONS[tone], action, onDismiss}) {
  useAnnouncement(tone === 'danger' && message);
  const actionButton = action && (
    <TextButton label={action.label} color={tone} onPress={() => action.onPress()} />
  );
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: useTint(tone)}]}>
      <Icon name={icon} size={20} color={tone} />
      <TrailingLayout trailing={actionButton} rowGap="sm">
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        )}
      </TrailingLayout>
      {onDismiss && (
        <Stack style={styles.dismissButton}>
          <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
        </Stack>
      )}
    </Row>
  );
}

/** Return the message of an ApiError. Any other error has a technical message, which users never see. */
export function describeError(error) {
  return error.name === 'ApiError' ? error.message : 'Something went wrong on this device';
}

/** Shows `error`, if any, with Retry unless the server would only refuse again. */
export function ErrorNotice({error, onRetry}) {
  if (!error) {
    return null;
  }
  const action = onRetry && !error.isRefusal ? {label: 'Retry', onPress: onRetry} : undefined;
  return <Notice tone="danger" message={describeError(error)} action={action} />;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  dismissButton: {margin: -spacing.md, marginLeft: -spacing.xs},
});
