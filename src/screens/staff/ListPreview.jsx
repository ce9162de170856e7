import {useNavigation} from '@react-navigation/native';

import {ErrorNotice, ListSkeleton, RowGroup, Section, TextButton} from '../../components';

/** The first `items` of `query`. With `routeName`, a link leads to the screen that has them all. */
export function ListPreview({
  title,
  routeName,
  linkLabel,
  query,
  items = query.data,
  maxRowCount = 5,
  renderRow,
  emptyRow,
}) {
  const navigation = useNavigation();
  const rows = items?.slice(0, maxRowCount).map(renderRow);
  const fallback = query.error ? (
    <ErrorNotice error={query.error} onRetry={query.refetch} />
  ) : (
    <ListSkeleton rowCount={2} />
  );
  const link = routeName && (
    <TextButton
      label={linkLabel ?? 'See all'}
      aria-label={linkLabel ?? `See all: ${title}`}
      onPress={() => navigation.navigate(routeName)}
    />
  );
  return (
    <Section title={title} action={link}>
      {rows ? <RowGroup>{rows.length > 0 ? rows : emptyRow}</RowGroup> : fallback}
    </Section>
  );
}
