import {KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet} from 'react-native';
import Animated, {FadeIn, SlideInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, motionDurationMs, radii, spacing, useLayout} from '../theme';
import {Button, IconButton} from './Button';
import {Columns, Row, Stack} from './Layout';
import {ErrorNotice} from './Notice';
import {MaxFontScaleContext, Text} from './Text';

/**
 * A sheet on the phone and a centered dialog on wider screens. Render it only while it is open.
 * Android's Back, Escape and a tap outside call `onClose`. With `hasOwnList`, the children scroll themselves.
 */
export function BottomSheet({title, footer, hasOwnList = false, onClose, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isPhone} = useLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, !isPhone && styles.centered, {paddingTop: insets.top}]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <Animated.View
          entering={(isPhone ? SlideInDown : FadeIn).duration(motionDurationMs)}
          style={[
            styles.panel,
            isPhone ? [styles.sheet, {paddingBottom: insets.bottom}] : styles.dialog,
            hasOwnList && styles.tallPanel,
          ]}>
          {/* A sheet that is opened from a header must not inherit the header's limit. */}
          <MaxFontScaleContext value={null}>
            <Row gap="md" justify="space-between" style={styles.header}>
              <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
            </Row>
            {hasOwnList ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
            {footer && (
              <Stack gap="md" style={styles.footer}>
                {footer}
              </Stack>
            )}
          </MaxFontScaleContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The footer of a sheet that asks before an action. */
export function ConfirmActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  isLoading,
  error,
  onConfirm,
  onClose,
}) {
  return (
    <>
      <ErrorNotice error={error} onRetry={onConfirm} />
      <Columns>
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        <Button label={confirmLabel} variant={variant} isLoading={isLoading} onPress={onConfirm} />
      </Columns>
    </>
  );
}

/** Takes the props of ConfirmActions. `message` names the action's consequence; `children` may add fields. */
export function ConfirmSheet({title, message, children, ...actionProps}) {
  return (
    <BottomSheet title={title} footer={<ConfirmActions {...actionProps} />} onClose={actionProps.onClose}>
      {Boolean(message) && <Text>{message}</Text>}
      {children}
    </BottomSheet>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  centered: {alignItems: 'center', justifyContent: 'center'},
  backdrop: {cursor: 'auto', outlineWidth: 0},
  panel: {maxHeight: '92%', overflow: 'hidden', backgroundColor: colors.surface, boxShadow: shadows.raised},
  tallPanel: {height: 620},
  sheet: {borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet},
  dialog: {
    width: 480,
    padding: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: {paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm},
  content: {gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.lg},
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg},
}));
