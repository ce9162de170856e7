import {useNavigation} from '@react-navigation/native';

import {ErrorNotice, IconTile, ListRow, ListSkeleton, RowGroup, Section, TextButton} from '../../components';
import {ApplicationRow} from './approvals/ApplicationRow';
import {InviteRow} from './invites/InviteRow';
import {EmployeeRow} from './team/EmployeeRow';
import {useApplications} from '../../services/api/applications';
import {useEmployees} from '../../services/api/employees';
import {useInvites} from '../../services/api/invites';

const PREVIEW_ROW_COUNT = 8;

/** The first rows of the list `query`, with a link to the screen named `title`. */
function ListPreview({title, query, items = query.data, renderRow, emptyRow}) {
  const navigation = useNavigation();
  const rows = items?.slice(0, PREVIEW_ROW_COUNT).map(renderRow);
  const fallback = query.error ? (
    <ErrorNotice error={query.error} onRetry={query.refetch} />
  ) : (
    <ListSkeleton rowCount={2} />
  );
  return (
    <Section
      title={title}
      action={
        <TextButton
          label="See all"
          aria-label={`See all: ${title}`}
          onPress={() => navigation.navigate(title)}
        />
      }>
      {rows ? <RowGroup>{rows.length > 0 ? rows : emptyRow}</RowGroup> : fallback}
    </Section>
  );
}

export function ApprovalsPreview() {
  return (
    <ListPreview
      title="Approvals"
      query={useApplications(['submitted'])}
      renderRow={application => <ApplicationRow key={application.id} application={application} />}
      emptyRow={
        <ListRow
          leading={<IconTile icon="check" tone="success" />}
          title="Nothing to approve"
          subtitle="Applications show up here as they arrive."
        />
      }
    />
  );
}

export function InvitesPreview() {
  const query = useInvites();
  return (
    <ListPreview
      title="Invites"
      query={query}
      items={query.data?.filter(invite => invite.status === 'open')}
      renderRow={invite => <InviteRow key={invite.id} invite={invite} />}
      emptyRow={
        <ListRow
          leading={<IconTile icon="ticket-confirmation-outline" tone="neutral" />}
          title="No open invites"
        />
      }
    />
  );
}

export function TeamPreview() {
  return (
    <ListPreview
      title="Team"
      query={useEmployees({active: true})}
      renderRow={employee => <EmployeeRow key={employee.id} employee={employee} />}
    />
  );
}
