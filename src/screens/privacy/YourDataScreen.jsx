import {DataSection} from './DataSection';
import {DownloadDataButton} from './DownloadDataButton';
import {Button, QueryFallback, Screen, ScreenHeader} from '../../components';
import {useAccount} from '../../services/api/account';
import {useDataSummary} from '../../services/api/privacy';
import {joinCounts} from '../../utils/text';
import {OfflineNotice} from '../common/ConnectionBanner';

/** Return what one company holds, each with why it is held and who sees it. */
function listCompanyRows({erased, kept, role}) {
  return [
    {
      icon: 'card-account-details-outline',
      tone: 'primary',
      title: 'Name and contact details',
      subtitle: `To know who you are and to reach you. The owner sees them${role ? ', and colleagues see your name' : ''}.`,
    },
    erased.photoCount > 0 && {
      icon: 'shield-lock-outline',
      tone: 'indigo',
      title: 'ID number and photo',
      subtitle:
        'To check your identity. They’re encrypted, only the owner can open them, and each look is logged.',
    },
    erased.bankAccountCount > 0 && {
      icon: 'bank-outline',
      tone: 'warning',
      title: 'Bank account',
      subtitle: 'To pay you. It’s encrypted, only the owner can open it, and each look is logged.',
    },
    role && {
      icon: 'briefcase-outline',
      tone: 'teal',
      title: 'Job and pay',
      subtitle: 'To keep your employment record. Managers see your job, and only the owner sees your pay.',
    },
    kept.workPeriodCount + kept.leaveRequestCount > 0 && {
      icon: 'clock-outline',
      tone: 'primary',
      title: 'Hours and leave',
      subtitle: 'To plan shifts and work out your pay. Your store’s managers and the owner see them.',
    },
    kept.saleCount + kept.stockChangeCount > 0 && {
      icon: 'receipt-text-outline',
      tone: 'success',
      title: joinCounts({sale: kept.saleCount, 'stock change': kept.stockChangeCount}),
      subtitle: 'For the shop’s books. Your store’s staff see that you made them.',
    },
  ].filter(Boolean);
}

export function YourDataScreen({navigation}) {
  const {email} = useAccount().data;
  const query = useDataSummary();
  const accountRow = {
    icon: 'account-key-outline',
    tone: 'rose',
    title: 'Name, email and sign-in',
    subtitle: `To sign you in as ${email}. Nobody can see your password.`,
  };
  return (
    <Screen
      isNarrow
      header={<ScreenHeader title="Your data" />}
      footer={query.data && <DownloadDataButton />}
      onRefresh={query.refetch}>
      {query.data ? (
        <>
          <OfflineNotice activity="Downloading or deleting your data" />
          <DataSection title="Your account" rows={[accountRow]} />
          {query.data.companies.map(company => (
            <DataSection
              key={company.companyId}
              title={company.companyName}
              rows={listCompanyRows(company)}
            />
          ))}
          <Button
            label="Request deletion"
            icon="trash-can-outline"
            variant="destructive"
            onPress={() => navigation.navigate('RequestDeletion')}
          />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
