import {PersonAvatar} from './PersonAvatar';
import {Card, Row, Stack, Text} from '../../components';

export function PersonHeader({person, subtitle}) {
  return (
    <Card>
      <Row gap="lg">
        <PersonAvatar person={person} size={56} />
        <Stack flex={1}>
          <Text variant="heading">{person.fullName}</Text>
          <Text variant="caption">{subtitle}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
