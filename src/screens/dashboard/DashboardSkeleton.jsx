import {ListSkeleton, Row, Skeleton} from '../../components';
import {radii, useLayout} from '../../theme';

export function DashboardSkeleton() {
  const {isWide} = useLayout();
  const chart = <Skeleton height={isWide ? 320 : 220} radius={radii.sheet} />;
  return (
    <>
      {!isWide && chart}
      <Row gap="md">
        {Array.from({length: isWide ? 4 : 3}, (_, index) => (
          <Skeleton key={index} flex={1} height={isWide ? 126 : 76} />
        ))}
      </Row>
      {isWide && chart}
      <ListSkeleton rowCount={4} />
    </>
  );
}
