import {CardList, EmptyView, QueryFallback, Screen, ScreenHeader} from '../../components';
import {useFormatters, useToday} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {useAuditEntries} from '../../services/api/audit';
import {formatRelativeDay, getLocalDate} from '../../utils/dates';
import {AuditRow} from '../common/AuditRow';
import {ConnectionBanner} from '../common/ConnectionBanner';

export function AuditLogScreen() {
  const {company} = useMembership();
  const {formatInstant} = useFormatters();
  const today = useToday();
  const query = useAuditEntries();
  const emptyView = (
    <EmptyView
      icon="shield-search"
      sideIcons={['eye-outline', 'account-edit-outline']}
      title="Nothing logged yet"
      message="Hiring, changes to pay and access, and every look at an ID or bank account are listed here."
    />
  );
  const header = (
    <>
      <ScreenHeader title="Audit log" />
      <ConnectionBanner />
    </>
  );
  return (
    <Screen isNarrow hasOwnList header={header}>
      <CardList
        items={query.data ?? []}
        renderRow={entry => <AuditRow entry={entry} time={formatInstant(entry.at, 'time')} />}
        getSectionTitle={entry => formatRelativeDay(getLocalDate(entry.at, company), today)}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
