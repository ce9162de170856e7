import {Avatar, Card, Row, Stack, Text} from '../../components';

export function PersonHeader({fullName, subtitle}) {
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={fullName} size={56} />
        <Stack flex={1}>
          <Text variant="heading">{fullName}</Text>
          <Text variant="caption">{subtitle}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
