import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {BestSellers} from './BestSellers';
import {DashboardSkeleton} from './DashboardSkeleton';
import {DeletionNotices} from './DeletionNotices';
import {LatestSales} from './LatestSales';
import {NegativeStockAlerts} from './NegativeStockAlerts';
import {OnboardingChecklist} from './OnboardingChecklist';
import {RevenueCard} from './RevenueCard';
import {SalesChart, SalesChartCard} from './SalesChart';
import {StatCards} from './StatCards';
import {WagesCard} from './WagesCard';
import {
  Button,
  Columns,
  IconButton,
  QueryFallback,
  Row,
  ScopePicker,
  Screen,
  Stack,
  TabHeader,
} from '../../components';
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

function PhoneFigures({dashboard, store, isCurrent, canSeeWages}) {
  return (
    <>
      <Stack gap="md">
        <RevenueCard dashboard={dashboard} isCurrent={isCurrent}>
          {dashboard.onboarding.hasSales && (
            <SalesChart dashboard={dashboard} background="fill" height={64} />
          )}
        </RevenueCard>
        <StatCards dashboard={dashboard} store={store} />
        <OnboardingChecklist progress={dashboard.onboarding} />
        <ClockCard isCompact />
        {canSeeWages && <WagesCard dashboard={dashboard} store={store} />}
      </Stack>
      <NegativeStockAlerts alerts={dashboard.negativeStockAlerts} />
      <LatestSales sales={dashboard.latestSales} />
      <BestSellers products={dashboard.bestSellers} />
    </>
  );
}

/** For a tablet, or a desktop window that is too narrow for five cards in a row. */
function MediumFigures({dashboard, store, isCurrent, canSeeWages}) {
  return (
    <>
      <RevenueCard dashboard={dashboard} isCurrent={isCurrent}>
        {dashboard.onboarding.hasSales && <SalesChart dashboard={dashboard} background="fill" height={110} />}
      </RevenueCard>
      <StatCards dashboard={dashboard} store={store} />
      <Columns gap="lg">
        <ClockCard isCompact />
        {canSeeWages && <WagesCard dashboard={dashboard} store={store} />}
      </Columns>
      <OnboardingChecklist progress={dashboard.onboarding} />
      <NegativeStockAlerts alerts={dashboard.negativeStockAlerts} />
      <Columns gap="lg">
        <LatestSales sales={dashboard.latestSales} />
        <BestSellers products={dashboard.bestSellers} />
      </Columns>
    </>
  );
}

function WideFigures({dashboard, store, isCurrent, canSeeWages}) {
  return (
    <>
      <StatCards dashboard={dashboard} store={store}>
        <RevenueCard dashboard={dashboard} isCurrent={isCurrent} />
      </StatCards>
      <Columns gap="lg">
        <ClockCard isCompact />
        {canSeeWages && <WagesCard dashboard={dashboard} store={store} />}
      </Columns>
      <OnboardingChecklist progress={dashboard.onboarding} />
      <NegativeStockAlerts alerts={dashboard.negativeStockAlerts} />
      {dashboard.onboarding.hasSales && (
        <Row gap="lg" align="stretch">
          <Stack flex={2}>
            <SalesChartCard dashboard={dashboard} />
          </Stack>
          <Stack flex={1}>
            <BestSellers products={dashboard.bestSellers} />
          </Stack>
        </Row>
      )}
      <LatestSales sales={dashboard.latestSales} />
    </>
  );
}

function Figures(props) {
  const {isPhone, isWide} = useLayout();
  if (isPhone) {
    return <PhoneFigures {...props} />;
  }
  return isWide ? <WideFigures {...props} /> : <MediumFigures {...props} />;
}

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
        <Figures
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
