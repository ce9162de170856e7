import {useIsFocused} from '@react-navigation/native';

import {ENTRY_KINDS} from './entryKinds';
import {EntryRow} from './EntryRow';
import {
  CardList,
  DetailRow,
  EmptyView,
  QueryFallback,
  RowGroup,
  ScopePicker,
  Screen,
  ScreenHeader,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useStatement, useStatementEntries} from '../../../services/api/finance';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {RangePicker} from '../RangePicker';
import {useFinanceParams} from '../useFinanceParams';

export function StatementEntriesScreen({route}) {
  const {range, storeId, rangePickerProps, storePickerProps} = useFinanceParams();
  const kind = Object.keys(ENTRY_KINDS).find(name => name === route.params.kind) ?? 'products';
  const scope = {...range, storeId};
  const queryOptions = {enabled: useIsFocused()};
  const query = useStatementEntries({...scope, kind}, queryOptions);
  const statementQuery = useStatement(scope, queryOptions);
  const {formatMoney} = useFormatters();
  const {title, icon, tone, totalName} = ENTRY_KINDS[kind];
  const total = statementQuery.data?.[totalName];
  const totalCard = total && (
    <RowGroup>
      <DetailRow label="Total" value={formatMoney(total)} />
    </RowGroup>
  );
  const header = (
    <>
      <ScreenHeader title={title} eyebrow={<ScopePicker {...storePickerProps} />} />
      <RangePicker {...rangePickerProps} />
      <ConnectionBanner />
    </>
  );
  return (
    <Screen isNarrow hasOwnList header={header}>
      <CardList
        header={query.data?.length > 0 ? totalCard : null}
        items={query.data ?? []}
        renderRow={entry => <EntryRow kind={kind} entry={entry} scope={scope} />}
        emptyView={
          query.data ? (
            <EmptyView
              icon={icon}
              tone={tone}
              title="Nothing in this period"
              message="Try another period or store."
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        onRefresh={() => Promise.all([query.refetch(), statementQuery.refetch()])}
        pagedQuery={query}
      />
    </Screen>
  );
}
