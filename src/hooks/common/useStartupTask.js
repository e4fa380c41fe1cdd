import { useEffect } from 'react';
import { runInBackground } from '../../utils/errors.js';
import { useServiceContext } from './useServiceContext.js';

/** Runs `service(context)` once. A failure needs no message, because the next start repeats it. */
export function useStartupTask(service) {
  const context = useServiceContext();
  useEffect(() => runInBackground(context, service), [context, service]);
}
