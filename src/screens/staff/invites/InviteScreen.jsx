import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {describeInviteState, INVITE_BADGES} from './inviteLabels';
import {
  ActionSheet,
  Button,
  Card,
  Columns,
  Figure,
  FormSheet,
  IconTile,
  LoadingView,
  QueryFallback,
  Screen,
  ScreenHeader,
  SheetButton,
  showToast,
  Skeleton,
  Stack,
  StatusBadge,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {useAuthOptions} from '../../../services/api/account';
import {useEmailInvite, useInvite, useRevokeInvite} from '../../../services/api/invites';
import {createStyles, lightTheme, radii, spacing, useLayout} from '../../../theme';
import {ConnectionBanner, OfflineNotice} from '../../common/ConnectionBanner';
import {EmailField} from '../../common/EmailField';
import {describePosition, formatInviteCode} from '../../common/hiringLabels';
import {useShareText} from '../../common/useShareText';

function EmailInviteSheet({invite, onClose}) {
  const emailInvite = useEmailInvite();
  const form = useForm({defaultValues: {email: ''}});
  const submission = useFormSubmit(form, async ({email}) => {
    await emailInvite.mutateAsync({inviteId: invite.id, email});
    onClose();
    showToast(`Invite sent to ${email.trim()}`);
  });
  return (
    <FormSheet
      title="Send by email"
      form={form}
      submission={submission}
      submitLabel="Send invite"
      onClose={onClose}>
      <OfflineNotice activity="Sending an email" />
      <EmailField
        form={form}
        label="Their email"
        placeholder="name@example.com"
        autoComplete="off"
        textContentType="emailAddress"
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
    </FormSheet>
  );
}

function RevokeSheet({invite, onClose}) {
  const revokeInvite = useRevokeInvite();
  return (
    <ActionSheet
      title="Revoke this invite?"
      message="Its code and link stop working right away."
      confirmLabel="Revoke"
      onConfirm={() => revokeInvite.mutateAsync({inviteId: invite.id})}
      onClose={onClose}
    />
  );
}

function SendButtons({invite}) {
  const {company} = useMembership();
  const {canSendMail} = useAuthOptions();
  const shareText = useShareText('Invite');
  const text = `Apply to join ${company.name} on Shoplark: ${invite.link}\nInvite code: ${formatInviteCode(invite.code)}`;
  return (
    <Columns>
      {canSendMail && (
        <SheetButton
          label="Email"
          icon="email-outline"
          variant="secondary"
          renderSheet={closeSheet => <EmailInviteSheet invite={invite} onClose={closeSheet} />}
        />
      )}
      <Button
        label="Share link"
        icon="share-variant-outline"
        onPress={() => shareText({title: `Join ${company.name}`, text})}
      />
    </Columns>
  );
}

function InviteCard({invite}) {
  const styles = useStyles();
  const {formatInstant} = useFormatters();
  const isOpen = invite.status === 'open';
  return (
    <Card gap="lg" align="center" style={styles.card}>
      {isOpen ? (
        // A QR code scans best dark on light, so it keeps the light colors in both themes.
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
          <QRCode value={invite.link} size={184} color={lightTheme.colors.heading} />
        </View>
      ) : (
        <IconTile icon="ticket-confirmation-outline" tone={INVITE_BADGES[invite.status].tone} size={88} />
      )}
      <Stack gap="xs" style={styles.texts}>
        <Figure align="center" selectable>
          {formatInviteCode(invite.code)}
        </Figure>
        <Text variant="strong" align="center">
          {describePosition(invite)}
        </Text>
        <Text variant="caption" align="center">
          {describeInviteState(invite, formatInstant)}
        </Text>
      </Stack>
      {isOpen && (
        <Text variant="caption" color="primary" align="center" selectable style={styles.texts}>
          {invite.link}
        </Text>
      )}
    </Card>
  );
}

export function InviteScreen({route}) {
  const {isDesktop} = useLayout();
  const query = useInvite(route.params.inviteId);
  const invite = query.data;
  const isOpen = invite?.status === 'open';
  const header = (
    <>
      <ScreenHeader title="Invite">
        {invite && <StatusBadge {...INVITE_BADGES[invite.status]} />}
      </ScreenHeader>
      <ConnectionBanner />
    </>
  );
  const sendButtons = isOpen && <SendButtons invite={invite} />;
  const skeleton = (
    <LoadingView>
      <Skeleton height={400} />
    </LoadingView>
  );
  return (
    <Screen isNarrow header={header} footer={!isDesktop && sendButtons} onRefresh={query.refetch}>
      {invite ? <InviteCard invite={invite} /> : <QueryFallback query={query} skeleton={skeleton} />}
      {isDesktop && sendButtons}
      {isOpen && (
        <SheetButton
          label="Revoke invite"
          variant="destructive"
          renderSheet={closeSheet => <RevokeSheet invite={invite} onClose={closeSheet} />}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {paddingVertical: spacing.xl},
  qrCode: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: lightTheme.colors.surface,
  },
  texts: {alignSelf: 'stretch'},
}));
