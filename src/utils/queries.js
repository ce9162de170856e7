/** Return the data of `query`, unless the server has refused its refetch: the record or access to it is gone. */
export function getAccessibleData({data, error}) {
  return error?.isRefusal ? undefined : data;
}
