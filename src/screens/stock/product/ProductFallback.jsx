import {EmptyView, QueryFallback, Screen, ScreenHeader} from '../../../components';

/** Shown in place of a product screen while the catalog loads, or if it has no such product. */
export function ProductFallback({catalogQuery}) {
  return (
    <Screen isNarrow header={<ScreenHeader title="Product" />}>
      {catalogQuery.data && !catalogQuery.isFetching ? (
        <EmptyView
          icon="package-variant-closed"
          title="Product not found"
          message="It isn’t among this company’s products."
        />
      ) : (
        <QueryFallback query={catalogQuery} />
      )}
    </Screen>
  );
}
