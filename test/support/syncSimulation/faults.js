import { enableSync, stopSync } from '../../../src/services/sync/index.js';
import { createDeferred } from '../../fakes/deferred.js';
import { registerCleanup } from '../cleanup.js';
import { syncDevice } from '../sync.js';

const COMPLETED = { hasSentHidings: true, hasPulled: true };
const INTERRUPTED = { hasSentHidings: false, hasPulled: false };

export async function syncWithoutFault(device) {
  await syncDevice(device);
  return COMPLETED;
}

/** Each takes `(device, requestIndex)`, syncs, and returns `{ hasSentHidings, hasPulled }`. */
export const FAULTY_SYNCS = {
  lostRequest(device, requestIndex) {
    device.adapters.network.failRequests(matchRequest(device, requestIndex));
    return attemptSync(device, INTERRUPTED);
  },
  lostResponse(device, requestIndex) {
    device.adapters.network.dropResponses(matchRequest(device, requestIndex));
    return attemptSync(device, INTERRUPTED);
  },
  serverError(device, requestIndex) {
    device.adapters.network.failRequests(matchRequest(device, requestIndex), { status: 500 });
    return attemptSync(device, INTERRUPTED);
  },
  termination(device, requestIndex) {
    const termination = createDeferred();
    const terminateApp = async (request, forwardRequest) => {
      await (await forwardRequest()).arrayBuffer();
      await device.restartApp();
      termination.resolve(INTERRUPTED);
      // The request fails after the test, because its timeout would keep the process alive.
      await new Promise(registerCleanup);
      throw new Error('app was terminated');
    };
    device.adapters.network.interceptRequests(matchRequest(device, requestIndex), terminateApp);
    return Promise.race([attemptSync(device, INTERRUPTED), termination.promise]);
  },
  failingUploads(device) {
    device.adapters.network.failRequests('PUT /media', { status: 500 });
    return attemptSync(device, COMPLETED);
  },
  async fullQuota(device) {
    device.adapters.network.failRequests('PUT /media', { status: 413, code: 'quota_exceeded' });
    try {
      await syncDevice(device);
    } catch (error) {
      // A refused repair has no outbox entry to hold its error, so the completed run throws it.
      if (error.code !== 'quota_exceeded' || !error.isRecordError) throw error;
    }
    return COMPLETED;
  },
  async syncOff(device) {
    await stopSync(device.context);
    await syncDevice(device);
    await enableSync(device.context);
    return { hasSentHidings: true, hasPulled: false };
  },
};

/** Selects the request at `requestIndex`, counted from the device's next one. */
function matchRequest({ adapters: { network } }, requestIndex) {
  const requestCount = network.requests.length + requestIndex + 1;
  return () => network.requests.length === requestCount;
}

async function attemptSync(device, failureResult) {
  try {
    return await syncWithoutFault(device);
  } catch (error) {
    if (!['server_unreachable', 'internal_error'].includes(error.code)) throw error;
    return failureResult;
  }
}
