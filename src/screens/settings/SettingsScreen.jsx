import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {PasswordSheet} from './PasswordSheet';
import {
  ActionSheet,
  Avatar,
  Field,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  SegmentedControl,
  SheetButton,
  SplitView,
  StatusBadge,
} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useMembership, usePermission, useWorkspace} from '../../hooks/useWorkspace';
import {useAccount} from '../../services/api/account';
import {describeQueueItems} from '../../utils/queueItems';
import {CompanyChoices} from '../common/CompanyChoices';
import {ROLE_LABELS} from '../common/labels';

const APPEARANCE_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];
const OWNER_LINKS = [
  {
    title: 'Company',
    subtitle: 'Currency, time zone and pay period',
    icon: 'domain',
    tone: 'indigo',
    routeName: 'CompanySettings',
  },
  {title: 'Stores and warehouses', icon: 'storefront-outline', tone: 'primary', routeName: 'Locations'},
  {title: 'Tax rates', icon: 'percent-outline', tone: 'warning', routeName: 'TaxRates'},
  {title: 'Members and roles', icon: 'account-group-outline', tone: 'success', routeName: 'Team'},
  {title: 'Invite codes', icon: 'ticket-confirmation-outline', tone: 'teal', routeName: 'Invites'},
  {title: 'Online channel', icon: 'web', tone: 'rose', routeName: 'OnlineChannel'},
  {
    title: 'Audit log',
    subtitle: 'Who viewed or changed what',
    icon: 'shield-search',
    tone: 'warning',
    routeName: 'AuditLog',
  },
  {title: 'Deletion requests', icon: 'account-off-outline', tone: 'indigo', routeName: 'DeletionRequests'},
];

function LinkRow({icon, tone, routeName, ...rowProps}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}

function SignOutSheet({unsyncedItems, onClose}) {
  const {session} = useAppStore();
  const message = unsyncedItems
    ? `${unsyncedItems} will stay on this device, and sync when someone from your company signs in.`
    : 'You’ll need a connection to sign in again.';
  return (
    <ActionSheet
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      onConfirm={() => session.signOut()}
      onClose={onClose}
    />
  );
}

function CompanySwitcher() {
  const {preferences} = useAppStore();
  const currentId = useMembership().id;
  return (
    <Section title="Your companies">
      <CompanyChoices>
        {useAccount().data.memberships.map(({id, company, role}) => (
          <ListRow
            key={id}
            leading={<IconTile icon="store-outline" tone="indigo" />}
            title={company.name}
            subtitle={ROLE_LABELS[role]}
            trailing={
              id === currentId ? <StatusBadge label="Current" tone="success" icon="check" /> : undefined
            }
            onPress={id === currentId ? undefined : () => preferences.selectCompany(company.id)}
          />
        ))}
      </CompanyChoices>
    </Section>
  );
}

export const SettingsScreen = observer(function SettingsScreen() {
  const {preferences} = useAppStore();
  const {company} = useMembership();
  const {fullName, email, hasPassword} = useAccount().data;
  const isOwner = usePermission('manage_company');
  const unsyncedItems = describeQueueItems(useWorkspace().queue.items);

  const accountSections = (
    <>
      <Section title="Account">
        <RowGroup>
          <LinkRow
            leading={<Avatar name={fullName} />}
            title={fullName}
            subtitle={email}
            routeName="OwnProfile"
          />
          {hasPassword && (
            <SheetButton
              component={ListRow}
              leading={<IconTile icon="lock-outline" tone="neutral" />}
              title="Change password"
              renderSheet={closeSheet => <PasswordSheet onClose={closeSheet} />}
            />
          )}
          <LinkRow
            title="Your data"
            subtitle="See it, download it or delete it"
            icon="shield-account-outline"
            tone="success"
            routeName="YourData"
          />
        </RowGroup>
      </Section>
      {isOwner && (
        <Section title={company.name}>
          <RowGroup>
            {OWNER_LINKS.map(link => (
              <LinkRow key={link.title} {...link} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
  const deviceSections = (
    <>
      <CompanySwitcher />
      <Section title="This device">
        <Field label="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={preferences.appearance}
            onChange={preferences.setAppearance}
          />
        </Field>
        <RowGroup>
          <LinkRow
            title="Sync"
            subtitle={unsyncedItems ? `${unsyncedItems} not synced yet` : 'Everything is synced'}
            icon="cloud-sync-outline"
            tone="teal"
            routeName="Sync"
          />
        </RowGroup>
        <SheetButton
          label="Sign out"
          icon="logout"
          variant="destructive"
          renderSheet={closeSheet => <SignOutSheet unsyncedItems={unsyncedItems} onClose={closeSheet} />}
        />
      </Section>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SplitView start={accountSections} end={deviceSections} />
    </Screen>
  );
});
