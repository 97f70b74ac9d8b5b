import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import Screen from './Screen';

/**
 * Renders the screen `children(...data)` once every query has data, and until then a loading or
 * error state under `header`. A failed refetch keeps the screen, so a form keeps its typed text.
 */
const QueryScreen = ({ queries, header, children }) => {
  const unloadedQueries = queries.filter(({ data }) => data === undefined);
  if (unloadedQueries.length === 0) {
    return children(...queries.map(({ data }) => data));
  }
  const error = unloadedQueries.find(({ isError }) => isError)?.error;
  const handleRetry = () =>
    Promise.all(unloadedQueries.map(({ refetch }) => refetch()));

  return (
    <Screen>
      {header}
      {error ? (
        <ErrorState error={error} onRetry={handleRetry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
};

export default QueryScreen;
