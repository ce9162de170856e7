import {
  ActionSheet,
  Button,
  Card,
  DetailRow,
  ErrorNotice,
  IconTile,
  ListRow,
  Notice,
  QueryFallback,
  RowGroup,
  Screen,
  ScreenHeader,
  SheetButton,
  Text,
} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useFormatters} from '../../hooks/useFormatters';
import {useChannelStatus, useCreateApiKey} from '../../services/api/onlineChannel';
import {OfflineNotice} from '../common/ConnectionBanner';
import {useShareText} from '../common/useShareText';

const DELIVERY_DESCRIPTIONS = {
  push: 'Shoplark sends each activity to your online shop. The shop uses this key to send orders back.',
  pull: 'Your online shop uses this key to fetch your activities and to send orders back.',
};

function NewKeyCard({apiKey}) {
  const shareText = useShareText('API key');
  return (
    <Card gap="md">
      <Notice
        tone="warning"
        icon="key-outline"
        message="This key is shown only once"
        detail="Give it to your online shop now, and to nobody else."
      />
      <Text variant="strong" align="center" selectable>
        {apiKey}
      </Text>
      <Button
        label="Share key"
        icon="share-variant-outline"
        onPress={() => shareText({title: 'Shoplark API key', text: apiKey})}
      />
    </Card>
  );
}

export function OnlineChannelScreen() {
  const {apiUrl} = useAppStore().services;
  const {formatInstant} = useFormatters();
  const query = useChannelStatus();
  const createKey = useCreateApiKey();
  const status = query.data;
  const hasKey = Boolean(status?.apiKeyCreatedAt);

  const renderReplacementSheet = closeSheet => (
    <ActionSheet
      title="Replace the API key?"
      message="The current key stops working right away. No order reaches you until your online shop has the new one."
      confirmLabel="Replace"
      onConfirm={() => createKey.mutateAsync()}
      onClose={closeSheet}
    />
  );
  const footer = hasKey ? (
    <SheetButton label="Replace key" variant="destructive" renderSheet={renderReplacementSheet} />
  ) : (
    <>
      <ErrorNotice error={createKey.error} />
      <Button label="Create API key" isLoading={createKey.isPending} onPress={createKey.mutate} />
    </>
  );

  return (
    <Screen
      isNarrow
      header={<ScreenHeader title="Online channel" />}
      footer={status && footer}
      onRefresh={query.refetch}>
      <OfflineNotice activity="Creating a key" />
      {status ? (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="web" tone="teal" />}
            title="Connect your online shop"
            subtitle={DELIVERY_DESCRIPTIONS[status.delivery]}
          />
          <DetailRow label="Server address" value={apiUrl} />
          <DetailRow label="API key" value={hasKey ? `•••• ${status.apiKeyLastCharacters}` : 'None yet'} />
          {hasKey && (
            <DetailRow label="Created" value={formatInstant(status.apiKeyCreatedAt, 'dateAndTime')} />
          )}
        </RowGroup>
      ) : (
        <QueryFallback query={query} />
      )}
      {createKey.data && <NewKeyCard apiKey={createKey.data.apiKey} />}
    </Screen>
  );
}
