import { useEffect, useEffectEvent } from 'react';
import { runInBackground } from '../../utils/errors.js';
import { useCommitEffect } from './useCommitEffect.js';
import { useForegroundEffect } from './useForegroundEffect.js';
import { useServiceContext } from './useServiceContext.js';

/**
 * Runs `service(context)` in the foreground, when the network returns and when the account changes.
 * A failure needs no message, because the next of these events repeats the call.
 */
export function useNetworkTask(service) {
  const context = useServiceContext();
  const runTask = () => runInBackground(context, service);
  const handleTrigger = useEffectEvent(runTask);

  useForegroundEffect(runTask);
  useCommitEffect({ settingKeys: ['account'] }, runTask);
  useEffect(
    () =>
      context.network.addOnlineListener((isOnline) => {
        if (isOnline) handleTrigger();
      }),
    [context],
  );
}
