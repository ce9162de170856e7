import {useNavigation} from '@react-navigation/native';

import {ErrorNotice, ListSkeleton, RowGroup, Section, TextButton} from '../../components';

/** The first `items` of `query`, with a link to the screen that has them all. */
export function ListPreview({title, routeName = title, query, items, maxRowCount = 5, renderRow, emptyRow}) {
  const navigation = useNavigation();
  const rows = items?.slice(0, maxRowCount).map(renderRow);
  const fallback = query.error ? (
    <ErrorNotice error={query.error} onRetry={query.refetch} />
  ) : (
    <ListSkeleton rowCount={2} />
  );
  const linkProps =
    maxRowCount === Infinity ? {label: routeName} : {label: 'See all', 'aria-label': `See all: ${title}`};
  return (
    <Section
      title={title}
      action={<TextButton {...linkProps} onPress={() => navigation.navigate(routeName)} />}>
      {rows ? <RowGroup>{rows.length > 0 ? rows : emptyRow}</RowGroup> : fallback}
    </Section>
  );
}
