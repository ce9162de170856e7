import {Button} from './Button';
import {EmptyView} from './EmptyView';
import {describeError} from './Notice';
import {ListSkeleton} from './Skeleton';

/** The server reports a malformed id in a path under that parameter's name, such as `payable_id`. */
function isMissingRecord({status, fields = {}}) {
  return status === 404 || Object.keys(fields).some(name => name.endsWith('_id'));
}

/** What a screen shows while `query` has no data: `skeleton`, or the error with Retry. */
export function QueryFallback({query, skeleton = <ListSkeleton />}) {
  const {error, refetch} = query;
  if (!error) {
    return skeleton;
  }
  if (isMissingRecord(error)) {
    return (
      <EmptyView
        icon="file-search-outline"
        title="This couldn’t be loaded"
        message="It may have been deleted, or the link may be incomplete."
      />
    );
  }
  const hasAnswer = error.status !== null;
  return (
    <EmptyView
      icon={hasAnswer ? 'alert-circle-outline' : 'cloud-off-outline'}
      tone="warning"
      title={hasAnswer ? 'This couldn’t be loaded' : error.message}
      message={hasAnswer ? describeError(error) : 'Check your connection, then try again.'}>
      <Button label="Retry" icon="refresh" onPress={refetch} />
    </EmptyView>
  );
}
