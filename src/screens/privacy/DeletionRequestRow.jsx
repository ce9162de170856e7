import {IconTile, ListRow} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {ROLE_LABELS} from '../common/labels';

export function DeletionRequestRow({request, ...rowProps}) {
  const {formatInstant} = useFormatters();
  return (
    <ListRow
      leading={<IconTile icon="account-off-outline" tone="indigo" />}
      title={request.label}
      subtitle={`${ROLE_LABELS[request.role] ?? 'Applicant'} · requested ${formatInstant(request.requestedAt, 'day')}`}
      {...rowProps}
    />
  );
}
