import {
  ListSkeleton,
  LoadingView,
  QueryFallback,
  Screen,
  ScreenHeader,
  Skeleton,
  SplitView,
} from '../../../components';

const SKELETON = (
  <SplitView
    start={
      <LoadingView>
        <Skeleton height={260} />
        <Skeleton height={84} />
      </LoadingView>
    }
    end={<ListSkeleton rowCount={4} />}
  />
);

/** Shown in place of an activity's screen while `query` has no data. */
export function ActivityFallback({title, query}) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback query={query} skeleton={SKELETON} />
    </Screen>
  );
}
