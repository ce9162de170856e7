import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {DashboardFigures} from './DashboardFigures';
import {DashboardSkeleton} from './DashboardSkeleton';
import {DeletionNotices} from './DeletionNotices';
import {Button, IconButton, QueryFallback, ScopePicker, Screen, TabHeader} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useToday} from '../../hooks/useFormatters';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useMembership, usePermission} from '../../hooks/useWorkspace';
import {useDashboard} from '../../services/api/dashboard';
import {useBadgeCounts} from '../../services/api/notifications';
import {useLayout} from '../../theme';
import {formatLocalDate} from '../../utils/dates';
import {ClockCard} from '../common/clock/ClockCard';
import {ConnectionBanner} from '../common/ConnectionBanner';
import {buildEntityOptions} from '../common/labels';

const PERIOD_OPTIONS = [
  {value: 'today', label: 'Today'},
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
];

export const DashboardScreen = observer(function DashboardScreen({navigation, route}) {
  const {isDesktop} = useLayout();
  const {isLive} = useAppStore().connection;
  const {company, stores} = useMembership();
  const canSeeWages = usePermission('manage_payroll');
  const today = useToday();
  const openTab = useOpenTab();
  const {unreadNotificationCount} = useBadgeCounts();
  const period = PERIOD_OPTIONS.find(({value}) => value === route.params?.period)?.value ?? 'today';
  const store = stores.find(({id}) => id === route.params?.storeId);
  const query = useDashboard({period, storeId: store?.id}, {isLive, isVisible: useIsFocused()});

  const header = (
    <>
      <TabHeader
        title={isDesktop ? 'Dashboard' : company.name}
        eyebrow={
          <ScopePicker
            label="Store"
            prefix={isDesktop ? `${formatLocalDate(today, 'longDay')} · ` : ''}
            options={buildEntityOptions(stores, 'All stores')}
            value={store?.id ?? null}
            onChange={storeId => navigation.setParams({storeId: storeId ?? undefined})}
          />
        }
        segments={{
          label: 'Period',
          options: PERIOD_OPTIONS,
          value: period,
          onChange: value => navigation.setParams({period: value}),
        }}>
        <IconButton
          icon="bell-outline"
          label={
            unreadNotificationCount > 0 ? `Notifications, ${unreadNotificationCount} unread` : 'Notifications'
          }
          badgeCount={unreadNotificationCount}
          onPress={() => navigation.navigate('Notifications')}
        />
        {isDesktop ? (
          <Button label="New sale" icon="plus" isSmall onPress={() => openTab('Sales', {view: 'pos'})} />
        ) : (
          <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        )}
      </TabHeader>
      <ConnectionBanner />
    </>
  );

  return (
    <Screen header={header} onRefresh={query.refetch}>
      <DeletionNotices />
      {query.data ? (
        <DashboardFigures
          dashboard={query.data}
          store={store}
          isCurrent={isLive && !query.isError}
          canSeeWages={canSeeWages}
        />
      ) : (
        <>
          {query.isError && <ClockCard isCompact />}
          <QueryFallback query={query} skeleton={<DashboardSkeleton />} />
        </>
      )}
    </Screen>
  );
});
