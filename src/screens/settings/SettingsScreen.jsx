import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {
  Avatar,
  Button,
  ConfirmSheet,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  SegmentedControl,
} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useMembership, useWorkspace} from '../../hooks/useWorkspace';
import {useAccount} from '../../services/api/account';
import {formatPlural} from '../../utils/text';
import {ROLE_LABELS} from '../common/labels';

const APPEARANCE_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

function SignOutSheet({unsyncedCount, onClose}) {
  const {session} = useAppStore();
  const signOut = useMutation({mutationFn: () => session.signOut()});
  const message =
    unsyncedCount > 0
      ? `${formatPlural(unsyncedCount, 'sale')} will stay on this device, and sync when someone from your company signs in.`
      : 'You’ll need a connection to sign in again.';
  return (
    <ConfirmSheet
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      isLoading={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}

export const SettingsScreen = observer(function SettingsScreen({navigation}) {
  const {preferences} = useAppStore();
  const {company, role} = useMembership();
  const {fullName, email} = useAccount().data;
  const unsyncedCount = useWorkspace().queue.items.length;
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen isNarrow header={<ScreenHeader title="Settings" />}>
      <RowGroup>
        <ListRow leading={<Avatar name={fullName} />} title={fullName} subtitle={email} />
        <ListRow
          leading={<IconTile icon="storefront-outline" tone="indigo" />}
          title={company.name}
          subtitle={ROLE_LABELS[role]}
        />
        <ListRow
          leading={<IconTile icon="cloud-sync-outline" tone="teal" />}
          title="Sync"
          subtitle={
            unsyncedCount > 0
              ? `${formatPlural(unsyncedCount, 'sale')} not synced yet`
              : 'Everything is synced'
          }
          onPress={() => navigation.navigate('Sync')}
        />
      </RowGroup>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={preferences.appearance}
          onChange={preferences.setAppearance}
        />
      </Section>
      <Button
        label="Sign out"
        icon="logout"
        variant="destructive"
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && (
        <SignOutSheet unsyncedCount={unsyncedCount} onClose={() => setIsConfirmingSignOut(false)} />
      )}
    </Screen>
  );
});
