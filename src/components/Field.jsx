import {createStyles, radii, sizes, spacing} from '../theme';
import {Icon} from './Icon';
import {Row, Stack} from './Layout';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** Puts `label` above a control, and its `error` or else its `hint` below. */
export function Field({label, error, hint, children}) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <Stack style={styles.field}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
          <Icon name="alert-circle" size={17} color="danger" />
          <Text variant="caption" color="danger">
            {error}
          </Text>
        </Row>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </Stack>
  );
}

export const useFieldStyles = createStyles(({colors}) => ({
  field: {gap: 6},
  frame: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focusedFrame: {borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}`},
  invalidFrame: {borderColor: colors.danger},
  focusedInvalidFrame: {boxShadow: `inset 0 0 0 1px ${colors.danger}`},
}));
