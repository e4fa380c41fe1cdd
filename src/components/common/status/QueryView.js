import ErrorView from './ErrorView.js';
import LoadingView from './LoadingView.js';

/** Shows the loading or error state of `query`, and otherwise `children(query.data)`. */
export default function QueryView({ query, children }) {
  if (query.isError) return <ErrorView error={query.error} onRetry={query.refetch} />;
  return query.isPending ? <LoadingView /> : children(query.data);
}
