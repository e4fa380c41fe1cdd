import { MutationCache, QueryCache, QueryClient, useQuery } from '@tanstack/react-query';
import { logUnexpectedError } from '../../utils/errors.js';
import { useServiceContext } from './useServiceContext.js';

export function createQueryClient(adapters) {
  const onError = (error) => logUnexpectedError(adapters, error);
  // The default networkMode pauses queries while offline. gcTime 0 drops a result with its last
  // screen, so content that the user has lost access to never reappears from the cache.
  const options = { networkMode: 'always', retry: false, gcTime: 0 };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
  });
}

/**
 * `queryKey` is `[name, ...parameters]`. Runs `service(context, ...parameters)`, and again after each
 * commit that changes one of `tables`. A change of a parameter also runs it again, even of one that
 * `service` ignores, such as today's date. `service` must not write.
 */
export function useLocalQuery(queryKey, service, { tables = [], ...options } = {}) {
  const context = useServiceContext();
  const queryFn = () => service(context, ...queryKey.slice(1));
  return useQuery({ ...options, queryKey, queryFn, meta: { tables } });
}

export async function invalidateChangedQueries(queryClient, changes) {
  await refreshQueries(queryClient, {
    predicate: (query) => query.meta?.tables?.some((tableName) => changes.has(tableName)),
  });
}

/**
 * A running fetch may have read its rows before the commit, so it is awaited and then repeated.
 * Cancelling it would starve the query during a long import.
 */
export async function refreshQueries(queryClient, filters) {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries(filters, options);
}
