import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Renders `children(query.data)`, or the loading or error state of a react-query result. */
const QueryState = ({ query, children }) => {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  return children(query.data);
};

export default QueryState;
