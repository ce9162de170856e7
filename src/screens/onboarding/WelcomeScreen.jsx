import {ErrorNotice, Notice, Row, TextButton} from '../../components';
import {useAccount} from '../../services/api/account';
import {useOwnApplications} from '../../services/api/applications';
import {CompanyChoices} from '../common/CompanyChoices';
import {SignOutFootnote} from '../common/SignOutFootnote';
import {WelcomeFrame} from '../common/WelcomeFrame';

export function WelcomeScreen({navigation}) {
  const {email, formerCompanyIds} = useAccount().data;
  const applicationsQuery = useOwnApplications();
  const subtitle =
    applicationsQuery.data?.length > 0
      ? 'Here’s where your application stands.'
      : 'Are you setting up a shop, or joining one?';
  return (
    <WelcomeFrame title="Welcome" subtitle={subtitle}>
      {formerCompanyIds.length > 0 && (
        <Notice
          message="Your access to a company has ended"
          detail="Sales that you made before then still sync from this device."
        />
      )}
      <ErrorNotice error={applicationsQuery.error} onRetry={applicationsQuery.refetch} />
      <CompanyChoices />
      <Row justify="center">
        <TextButton label="See or delete your data" onPress={() => navigation.navigate('YourData')} />
      </Row>
      <SignOutFootnote email={email} />
    </WelcomeFrame>
  );
}
