import { useEffect, useRef, useState } from 'react';
import { useServiceMutation } from './useServiceMutation.js';

/**
 * `useServiceMutation` for long work: calls `service(context, variables, { signal, onProgress })`,
 * and adds `progress` (0 to 1) and `cancelMutation()`. Leaving the screen cancels the work.
 */
export function useCancellableMutation(service, options) {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useServiceMutation((context, variables) => {
    controllerRef.current = new AbortController();
    setProgress(0);
    return service(context, variables, {
      signal: controllerRef.current.signal,
      // Rounding limits a run to 100 renders, however many steps it reports.
      onProgress: (fraction) => setProgress(Math.round(fraction * 100) / 100),
    });
  }, options);

  return { ...mutation, progress, cancelMutation: () => controllerRef.current?.abort() };
}
