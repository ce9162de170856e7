import {useNavigation} from '@react-navigation/native';

import {IconTile, ListRow, Notice, RowGroup, Section} from '../../../../components';
import {useActivityResults} from '../../../../services/api/activities';
import {useChannelStatus} from '../../../../services/api/onlineChannel';
import {ActivityTerms} from '../ActivityTerms';
import {RefusedOrdersNotice} from '../RefusedOrdersNotice';
import {MarginNotice, StockNotice} from './TermsStep';

export function ReviewStep({activity, draft, blockers, onGoToField}) {
  const navigation = useNavigation();
  const lacksApiKey = useChannelStatus().data?.apiKeyCreatedAt === null;
  const refusedOrderCount = useActivityResults(activity.id).data?.refusedOrderCount ?? 0;
  return (
    <>
      {blockers.length > 0 && (
        <Section title="Before you can publish">
          <RowGroup>
            {blockers.map(blocker => (
              <ListRow
                key={blocker.message}
                leading={<IconTile icon="alert-circle-outline" tone="danger" size={32} />}
                title={blocker.message}
                onPress={() => onGoToField(blocker)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {refusedOrderCount > 0 && (
        <RefusedOrdersNotice
          count={refusedOrderCount}
          action={{label: 'View', onPress: () => navigation.replace('Activity', {activityId: activity.id})}}
        />
      )}
      <MarginNotice draft={draft} />
      <StockNotice draft={draft} />
      {lacksApiKey && (
        <Notice
          message="Orders can’t reach you yet"
          detail="Your online shop needs an API key to send them."
          action={{label: 'Set up', onPress: () => navigation.navigate('OnlineChannel')}}
        />
      )}
      <ActivityTerms activity={draft.request} />
    </>
  );
}
