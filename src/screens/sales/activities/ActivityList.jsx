import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getActivityBadge} from './activityState';
import {OfferCard} from './OfferCard';
import {SalesProgress} from './SalesProgress';
import {
  Button,
  ChipGroup,
  EmptyView,
  IconButton,
  LoadingView,
  NoResultsView,
  QueryFallback,
  Row,
  Screen,
  Skeleton,
  TabHeader,
  Text,
  Touchable,
  useRefreshControl,
  VirtualList,
} from '../../../components';
import {useActivities} from '../../../services/api/activities';
import {radii, useLayout} from '../../../theme';
import {ConnectionBanner} from '../../common/ConnectionBanner';

const CARD_MARGIN = 6;
const FILTERS = [
  {value: 'all', label: 'All', statuses: []},
  {value: 'running', label: 'Running', statuses: ['publishing', 'published']},
  {value: 'draft', label: 'Drafts', statuses: ['draft']},
  {value: 'ended', label: 'Ended', statuses: ['ended']},
  {value: 'cancelled', label: 'Cancelled', statuses: ['cancelled']},
];

function ActivityTile({activity}) {
  const navigation = useNavigation();
  const routeName = activity.status === 'draft' ? 'ActivityBuilder' : 'Activity';
  return (
    <Touchable onPress={() => navigation.navigate(routeName, {activityId: activity.id})} style={styles.tile}>
      <OfferCard offer={activity} badge={getActivityBadge(activity)} isSummary>
        <SalesProgress activity={activity} />
        {activity.lastError && (
          <Text variant="caption" color="danger" numberOfLines={2}>
            {activity.lastError}
          </Text>
        )}
      </OfferCard>
    </Touchable>
  );
}

export function ActivityList({segments}) {
  const navigation = useNavigation();
  const {isPhone, isDesktop, isWide, gutter} = useLayout();
  const [filterValue, setFilterValue] = useState('all');
  const query = useActivities(FILTERS.find(({value}) => value === filterValue).statuses);
  const wideColumnCount = isWide ? 3 : 2;
  const columnCount = isPhone ? 1 : wideColumnCount;
  const newActivityProps = {
    label: 'New activity',
    icon: 'plus',
    onPress: () => navigation.navigate('NewActivity'),
  };

  function renderEmptyView() {
    if (query.data === undefined) {
      const cards = Array.from({length: columnCount}, (_, index) => (
        <Skeleton key={index} flex={1} height={250} />
      ));
      return (
        <QueryFallback
          query={query}
          skeleton={
            <LoadingView>
              <Row gap="md">{cards}</Row>
            </LoadingView>
          }
        />
      );
    }
    if (filterValue !== 'all') {
      return (
        <NoResultsView
          message="No activity is in this state."
          clearLabel="Show all activities"
          onClear={() => setFilterValue('all')}
        />
      );
    }
    return (
      <EmptyView
        icon="bullhorn-outline"
        sideIcons={['sale', 'gift']}
        title="Sell online in a minute"
        message="Bundle some products, set a price, and publish the offer.">
        <Button {...newActivityProps} label="Create an activity" />
      </EmptyView>
    );
  }

  const header = (
    <>
      <TabHeader title="Sales" eyebrow={<Text variant="caption">Online offers</Text>} segments={segments}>
        {!isDesktop && <IconButton {...newActivityProps} />}
      </TabHeader>
      <ConnectionBanner />
      <View style={isDesktop && styles.desktopToolbar}>
        <ChipGroup
          label="State"
          layout={isDesktop ? 'wrap' : 'scroll'}
          options={FILTERS}
          value={filterValue}
          onChange={setFilterValue}
        />
        {isDesktop && <Button isSmall {...newActivityProps} />}
      </View>
    </>
  );

  return (
    <Screen header={header} hasOwnList>
      <VirtualList
        data={query.data}
        numColumns={columnCount}
        renderItem={({item}) => <ActivityTile activity={item} />}
        keyExtractor={activity => activity.id}
        ListEmptyComponent={<View style={styles.tile}>{renderEmptyView()}</View>}
        pagedQuery={query}
        refreshControl={useRefreshControl(query.refetch)}
        style={styles.list}
        contentContainerStyle={{paddingHorizontal: gutter - CARD_MARGIN, paddingBottom: gutter}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  desktopToolbar: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  list: {marginTop: -CARD_MARGIN},
  tile: {flexGrow: 1, margin: CARD_MARGIN, borderRadius: radii.card},
});
