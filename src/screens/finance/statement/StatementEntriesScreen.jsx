import {useIsFocused} from '@react-navigation/native';

import {ENTRY_KINDS} from './entryKinds';
import {EntryRow} from './EntryRow';
import {CardList, EmptyView, QueryFallback, ScopePicker, Screen, ScreenHeader} from '../../../components';
import {useStatementEntries} from '../../../services/api/finance';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {RangePicker} from '../RangePicker';
import {useFinanceParams} from '../useFinanceParams';

export function StatementEntriesScreen({route}) {
  const {range, storeId, rangePickerProps, storePickerProps} = useFinanceParams();
  const kind = Object.keys(ENTRY_KINDS).find(name => name === route.params.kind) ?? 'products';
  const scope = {...range, storeId};
  const query = useStatementEntries({...scope, kind}, {enabled: useIsFocused()});
  const {title, icon, tone} = ENTRY_KINDS[kind];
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
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
