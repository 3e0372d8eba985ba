/** Returns an `onQueryStarted` that dispatches `createAction(data, argument)` after a success. */
export function dispatchOnSuccess(createAction) {
  return (argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(createAction(data, argument)),
      // The mutation's caller reports the failure.
      () => {},
    );
}
