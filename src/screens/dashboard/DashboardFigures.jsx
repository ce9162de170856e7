import {BestSellers} from './BestSellers';
import {LatestSales} from './LatestSales';
import {NegativeStockAlerts} from './NegativeStockAlerts';
import {OnboardingChecklist} from './OnboardingChecklist';
import {RevenueCard} from './RevenueCard';
import {SalesChart, SalesChartCard} from './SalesChart';
import {StatCards} from './StatCards';
import {WagesCard} from './WagesCard';
import {Columns, Row, Stack} from '../../components';
import {useLayout} from '../../theme';
import {ClockCard} from '../common/clock/ClockCard';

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

/** The cards of `dashboard`, arranged for the width of the window. */
export function DashboardFigures(props) {
  const {isPhone, isWide} = useLayout();
  if (isPhone) {
    return <PhoneFigures {...props} />;
  }
  return isWide ? <WideFigures {...props} /> : <MediumFigures {...props} />;
}
