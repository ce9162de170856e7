import {useMutation} from '@tanstack/react-query';

import {Button, ErrorNotice, Notice} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {usePlatform} from '../../platform';
import {useAuthOptions} from '../../services/api/account';
import {signInWithProvider} from '../../services/api/auth';

/**
 * A button for each provider that the operator has configured. A completed sign-in calls `onTokens`.
 * If the email has a password account, `onPasswordRequired({email, linkToken})` is called instead.
 */
export function ProviderButtons({onTokens, onPasswordRequired}) {
  const {apiUrl, http} = useAppStore().services;
  const {authorizeWithProvider} = usePlatform();
  const {providers} = useAuthOptions();

  const exchange = useMutation({
    mutationFn: body =>
      signInWithProvider(http.anonymous, body).then(onTokens, error =>
        error.code === 'password_required' && onPasswordRequired
          ? onPasswordRequired(error.details)
          : Promise.reject(error),
      ),
  });
  // The browser opens inside the press itself, or it would be blocked as a popup.
  const authorization = useMutation({mutationFn: pendingGrant => pendingGrant});

  function startSignIn(providerId) {
    exchange.reset();
    authorization.mutate(authorizeWithProvider({apiUrl, providerId}), {
      onSuccess: grant => grant && exchange.mutate({provider: providerId, ...grant}),
    });
  }

  return (
    <>
      {providers.map(({id, name}) => (
        <Button
          key={id}
          label={`Continue with ${name}`}
          icon="shield-account-outline"
          variant="secondary"
          isLoading={exchange.isPending && exchange.variables.provider === id}
          onPress={() => startSignIn(id)}
        />
      ))}
      {authorization.isError && (
        <Notice
          tone="danger"
          message="The sign-in page couldn’t be opened"
          detail="Check your connection, then try again. In a browser, allow pop-ups."
        />
      )}
      <ErrorNotice error={exchange.error} />
    </>
  );
}
