import {IconTile, RowFrame, Text, TrailingLayout} from '../../components';

/** Something that happened at `time`. Unlike the title of a ListRow, its `sentence` is never truncated. */
export function EventRow({icon, tone, sentence, time, trailing, onPress}) {
  return (
    <RowFrame onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <TrailingLayout trailing={trailing}>
        <Text variant="strong">{sentence}</Text>
        <Text variant="caption">{time}</Text>
      </TrailingLayout>
    </RowFrame>
  );
}
