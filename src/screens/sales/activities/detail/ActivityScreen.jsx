import {useNavigation} from '@react-navigation/native';

import {ErrorNotice, Notice, ScreenHeader, StatusBadge, SummaryBesideList} from '../../../../components';
import {retryDelivery, useActivity, useActivityMutation} from '../../../../services/api/activities';
import {useLayout} from '../../../../theme';
import {ConnectionBanner} from '../../../common/ConnectionBanner';
import {ActivityFallback} from '../ActivityFallback';
import {getActivityBadge, isRunning} from '../activityState';
import {ActivityTerms} from '../ActivityTerms';
import {OfferCard} from '../OfferCard';
import {SalesProgress} from '../SalesProgress';
import {ActivityActions} from './ActivityActions';
import {ActivityResults} from './ActivityResults';
import {OrderList} from './OrderList';

/** Says that the online channel has not accepted the newest state of `activity` yet. */
function DeliveryNotice({activity: {id, status, lastError, nextAttemptAt}}) {
  const navigation = useNavigation();
  const retry = useActivityMutation(retryDelivery);
  if (status === 'draft') {
    const action = {label: 'Edit', onPress: () => navigation.replace('ActivityBuilder', {activityId: id})};
    return (
      <Notice
        tone={lastError ? 'danger' : 'primary'}
        message={lastError ? 'The online channel refused this activity' : 'This is a draft'}
        detail={lastError}
        action={action}
      />
    );
  }
  if (lastError === null) {
    return (
      status === 'publishing' && (
        <Notice icon="cloud-upload-outline" message="Sending it to the online channel…" />
      )
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        message={
          status === 'publishing' ? 'It isn’t online yet' : 'The online channel doesn’t have your last change'
        }
        detail={nextAttemptAt ? `${lastError} Shoplark keeps trying.` : lastError}
        action={{label: 'Retry now', onPress: () => retry.mutate({activityId: id})}}
      />
      <ErrorNotice error={retry.error} />
    </>
  );
}

export function ActivityScreen({route}) {
  const {isDesktop} = useLayout();
  const query = useActivity(route.params.activityId);
  const activity = query.data;
  if (activity === undefined) {
    return <ActivityFallback title="Activity" query={query} />;
  }

  const header = (
    <ScreenHeader title="Activity">
      <StatusBadge {...getActivityBadge(activity)} />
    </ScreenHeader>
  );
  const results = <ActivityResults activityId={activity.id} />;
  const summary = (
    <>
      <ConnectionBanner />
      <DeliveryNotice activity={activity} />
      <OfferCard offer={activity}>
        {activity.status !== 'draft' && <SalesProgress activity={activity} />}
      </OfferCard>
      <ActivityActions activity={activity} />
      {!isDesktop && results}
      <ActivityTerms activity={activity} />
    </>
  );

  return (
    <SummaryBesideList
      header={header}
      summary={summary}
      renderList={inlineSummary => (
        <OrderList activityId={activity.id} isOnSale={isRunning(activity)}>
          {inlineSummary}
          {isDesktop && results}
        </OrderList>
      )}
    />
  );
}
