import {useIsFocused, useNavigation} from '@react-navigation/native';

import {ENTRY_KINDS} from './entryKinds';
import {EntryRow} from './EntryRow';
import {ErrorNotice, ListSkeleton, RowGroup, Section, Text, TextButton} from '../../../components';
import {useStatementEntries} from '../../../services/api/finance';

const ROW_COUNT = 5;

/** The largest entries of `kind`, above any `footnote`. Renders nothing if there are none. */
export function Breakdown({kind, scope, footnote}) {
  const navigation = useNavigation();
  const {data, error, hasNextPage, refetch} = useStatementEntries(
    {...scope, kind, limit: ROW_COUNT},
    {enabled: useIsFocused()},
  );
  if (data?.length === 0) {
    return null;
  }
  const {title} = ENTRY_KINDS[kind];
  return (
    <Section
      title={title}
      action={
        hasNextPage && (
          <TextButton
            label="See all"
            aria-label={`See all: ${title}`}
            onPress={() => navigation.navigate('StatementEntries', {...scope, kind})}
          />
        )
      }>
      {data && (
        <RowGroup>
          {data.map(entry => (
            <EntryRow key={entry.id} kind={kind} entry={entry} scope={scope} />
          ))}
        </RowGroup>
      )}
      {!data && (error ? <ErrorNotice error={error} onRetry={refetch} /> : <ListSkeleton rowCount={2} />)}
      {footnote && <Text variant="caption">{footnote}</Text>}
    </Section>
  );
}
