import {useEffect} from 'react';

import {DataSection} from './DataSection';
import {Deadline} from './Deadline';
import {DownloadDataButton} from './DownloadDataButton';
import {ErasedAccountView} from './ErasedAccountView';
import {ActionSheet, Card, SheetButton, showToast} from '../../components';
import {usePlatform} from '../../platform';
import {useAccount} from '../../services/api/account';
import {cancelAccountDeletion, useDeletionMutation} from '../../services/api/privacy';
import {ignoreStorageError} from '../../services/deviceStorage';
import {formatDeviceDate} from '../../utils/dates';
import {OfflineNotice} from '../common/ConnectionBanner';
import {SignOutFootnote} from '../common/SignOutFootnote';
import {WelcomeFrame} from '../common/WelcomeFrame';

const NEXT_STEPS = [
  {
    icon: 'eraser',
    tone: 'rose',
    title: 'Your details are erased',
    subtitle: 'Your account, name, contact details, ID and bank account. An owner can do it sooner.',
  },
  {
    icon: 'receipt-text-outline',
    tone: 'success',
    title: 'The shop’s books stay',
    subtitle: 'Any sales, hours and pay totals are kept, without your name.',
  },
];

/** The only screen of a user whose own deletion request is open. */
export function DeletionStatusScreen() {
  const {removeTemporaryFiles} = usePlatform();
  const {deletionDueAt, email, isErased} = useAccount().data;
  const cancelDeletion = useDeletionMutation(cancelAccountDeletion);
  useEffect(() => {
    removeTemporaryFiles().catch(ignoreStorageError);
  }, [removeTemporaryFiles]);

  if (isErased) {
    return <ErasedAccountView />;
  }

  const renderCancelSheet = closeSheet => (
    <ActionSheet
      title="Keep your account?"
      message="Your name and access come back wherever they haven’t been erased yet."
      confirmLabel="Keep my account"
      cancelLabel="Not now"
      variant="primary"
      onConfirm={() => cancelDeletion.mutateAsync().then(() => showToast('Deletion cancelled'))}
      onClose={closeSheet}
    />
  );

  return (
    <WelcomeFrame title="Deletion requested" subtitle="Your name and details are hidden from everyone.">
      <OfflineNotice activity="Downloading a copy or cancelling" />
      {deletionDueAt && (
        <Card>
          <Deadline dueAt={deletionDueAt} caption={`Erased by ${formatDeviceDate(deletionDueAt)}`} />
        </Card>
      )}
      <DownloadDataButton />
      <SheetButton label="Cancel deletion" variant="secondary" renderSheet={renderCancelSheet} />
      <DataSection title="What happens next" rows={NEXT_STEPS} />
      <SignOutFootnote email={email} />
    </WelcomeFrame>
  );
}
