import { useEffect } from 'react';
import { runInBackground } from '../../utils/errors.js';
import { useJournal } from './useJournal.js';

/** Runs `service(context)` once. A failure needs no message, because the next start repeats it. */
export function useStartupTask(service) {
  const context = useJournal();
  useEffect(() => runInBackground(context, service), [context, service]);
}
