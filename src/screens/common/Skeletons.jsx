import {LoadingView, Skeleton} from '../../components';

/** In the shape of a screen with a summary card above its sections. */
export function DetailSkeleton() {
  return (
    <LoadingView>
      <Skeleton height={96} />
      <Skeleton height={18} width={120} />
      <Skeleton height={150} />
      <Skeleton height={18} width={160} />
      <Skeleton height={200} />
    </LoadingView>
  );
}

export function FormSkeleton() {
  return (
    <LoadingView>
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} height={72} />
      ))}
    </LoadingView>
  );
}
