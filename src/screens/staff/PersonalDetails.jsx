import {useState} from 'react';

import {
  Button,
  describeError,
  DetailRow,
  ErrorNotice,
  RowGroup,
  showToast,
  TextButton,
} from '../../components';
import {usePermission} from '../../hooks/useWorkspace';
import {useRevealField} from '../../services/api/employees';
import {usePhotoUri} from '../../services/api/files';
import {IdPhotoFrame} from '../common/IdPhotoFrame';

const NOT_GIVEN = 'Not given';

function MaskedRow({label, field, person}) {
  const canReveal = usePermission('manage_staff') && person[field] !== undefined;
  const reveal = useRevealField();
  const action = reveal.data ? 'Hide' : 'Show';

  function revealValue() {
    reveal.mutate(
      {profileId: person.profileId, field},
      {onError: error => showToast(describeError(error), 'danger')},
    );
  }

  return (
    <DetailRow label={label} value={reveal.data?.value ?? person[field] ?? NOT_GIVEN}>
      {canReveal && (
        <TextButton
          label={action}
          aria-label={`${action} ${label}`}
          disabled={reveal.isPending}
          onPress={reveal.data ? reveal.reset : revealValue}
        />
      )}
    </DetailRow>
  );
}

/** The contact details and masked numbers of an applicant or employee. */
export function PersonalDetails({person}) {
  return (
    <RowGroup>
      <DetailRow label="Email" value={person.email} />
      <DetailRow label="Phone" value={person.phone ?? NOT_GIVEN} />
      {/* The keys mask a revealed value again when it changes. */}
      <MaskedRow key={`id ${person.idNumber}`} label="ID number" field="idNumber" person={person} />
      <MaskedRow
        key={`bank ${person.bankAccount}`}
        label="Bank account"
        field="bankAccount"
        person={person}
      />
    </RowGroup>
  );
}

/** An ID photo that is downloaded only on request, because each download is written to the audit log. */
export function MaskedIdPhoto({path}) {
  const [requestedPath, setRequestedPath] = useState(null);
  const query = usePhotoUri(requestedPath === path ? path : null, 'full', {gcTime: 0});
  return (
    <>
      <IdPhotoFrame uri={query.data}>
        <Button
          label="Show ID photo"
          icon="eye-outline"
          variant="secondary"
          isSmall
          isLoading={query.isFetching}
          onPress={() => setRequestedPath(path)}
        />
      </IdPhotoFrame>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    </>
  );
}
