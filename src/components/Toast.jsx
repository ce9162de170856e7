import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {createStyles, radii, spacing} from '../theme';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

const ICONS = {success: 'check-circle', warning: 'alert', danger: 'alert-circle'};

/** @param {'success' | 'warning' | 'danger'} tone */
export function showToast(message, tone = 'success') {
  Toast.show({type: 'message', text1: message, props: {tone}});
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({message, tone}) {
  const styles = useStyles();
  return (
    <Row gap="sm" role="status" style={styles.toast}>
      <Icon name={ICONS[tone]} size={20} color={tone} />
      <Text variant="label" color="heading">
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG = {
  message: ({text1, props, isVisible}) => isVisible && <ToastMessage message={text1} tone={props.tone} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} type="message" topOffset={insets.top + spacing.md} visibilityTime={3000} />
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
}));
