import {ListSkeleton, Row, Skeleton} from '../../components';
import {radii, useLayout} from '../../theme';

export function DashboardSkeleton() {
  const {isDesktop} = useLayout();
  const chart = <Skeleton height={isDesktop ? 320 : 220} radius={radii.sheet} />;
  return (
    <>
      {!isDesktop && chart}
      <Row gap="md">
        {Array.from({length: isDesktop ? 4 : 3}, (_, index) => (
          <Skeleton key={index} flex={1} height={isDesktop ? 126 : 76} />
        ))}
      </Row>
      {isDesktop && chart}
      <ListSkeleton rowCount={4} />
    </>
  );
}
