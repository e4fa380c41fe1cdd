import { useEffect, useRef, useState } from 'react';
import { useServiceMutation } from './useServiceMutation.js';

/**
 * `useServiceMutation` for long work: calls `service(context, variables, { signal, onProgress })`,
 * and adds `progress` (0 to 1), `cancelMutation()` and `isCancelled`. Leaving the screen cancels
 * the work.
 */
export function useCancellableMutation(service, options) {
  const [progress, setProgress] = useState(0);
  const [isCancelled, setIsCancelled] = useState(false);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useServiceMutation((context, variables) => {
    controllerRef.current = new AbortController();
    setProgress(0);
    setIsCancelled(false);
    return service(context, variables, {
      signal: controllerRef.current.signal,
      // Rounding limits a run to 100 renders, however many steps it reports.
      onProgress: (fraction) => setProgress(Math.round(fraction * 100) / 100),
    });
  }, options);

  function cancelMutation() {
    controllerRef.current?.abort();
    setIsCancelled(true);
  }

  return { ...mutation, progress, isCancelled, cancelMutation };
}
