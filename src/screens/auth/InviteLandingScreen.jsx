import {Button, Card, Figure, Text, TextButton} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {usePlatform} from '../../platform';
import {formatInviteCode} from '../common/hiringLabels';
import {FormFootnote, WelcomeFrame} from '../common/WelcomeFrame';

/** Where an invite link leads someone who is signed out. The code is kept until they have signed in. */
export function InviteLandingScreen({navigation, route}) {
  const {code} = route.params;
  const {preferences} = useAppStore();
  const {openPhoneApp} = usePlatform();

  function continueTo(routeName) {
    preferences.setPendingInviteCode(code);
    navigation.navigate(routeName);
  }

  return (
    <WelcomeFrame title="You’re invited" subtitle="Create an account or sign in, then send your application.">
      <Card>
        <Text variant="caption" align="center">
          Your invite code
        </Text>
        <Figure variant="title" align="center" selectable>
          {formatInviteCode(code)}
        </Figure>
      </Card>
      <Button label="Create an account" onPress={() => continueTo('SignUp')} />
      <Button label="Sign in" variant="secondary" onPress={() => continueTo('SignIn')} />
      {openPhoneApp && (
        <FormFootnote question="Have Shoplark installed?">
          <TextButton
            label="Open the app"
            variant="strong"
            onPress={() => openPhoneApp(`join/${encodeURIComponent(code)}`)}
          />
        </FormFootnote>
      )}
    </WelcomeFrame>
  );
}
