import {IconTile, ListRow, RowGroup, Section} from '../../components';

/** Leaves out the rows without a title or subtitle, and renders nothing if none is left. */
export function DataSection({title, rows}) {
  const visibleRows = rows.filter(row => row?.title && row.subtitle);
  return (
    visibleRows.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {visibleRows.map(({icon, tone, ...rowProps}) => (
            <ListRow key={icon} leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
