import { screen } from '@testing-library/react-native';
import { getSyncEngine } from '../../../src/services/sync/engine.js';
import { runSync, stopSync } from '../../../src/services/sync/index.js';
import { syncIfChanged } from '../../../src/services/sync/polling.js';
import { setAppState } from '../../support/appState.js';
import { startViewerScenario } from '../../support/features/viewerScenario.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevice } from '../../support/sync.js';
import { listRows, recordRequests, removeMember } from '../../support/syncScenario.js';

let phone;
let viewer;
let child;

beforeEach(async () => {
  ({ phone, viewer, child } = await startViewerScenario());
});

/** Cancels the timers of 15 seconds that `action` leaves pending, and returns their callbacks. */
function takePollTimers(action) {
  const setSpy = jest.spyOn(globalThis, 'setTimeout');
  const clearSpy = jest.spyOn(globalThis, 'clearTimeout');
  action();
  const timers = setSpy.mock.calls
    .map(([callback, delayMs], index) => ({
      callback,
      delayMs,
      id: setSpy.mock.results[index].value,
    }))
    .filter(({ delayMs, id }) => delayMs === 15_000 && !clearSpy.mock.calls.flat().includes(id));
  setSpy.mockRestore();
  clearSpy.mockRestore();
  for (const { id } of timers) clearTimeout(id);
  return timers.map((timer) => timer.callback);
}

test('an open app shows a new memory after 15 seconds', async () => {
  await renderApp(viewer);
  const [firePollTimer] = takePollTimers(() => setAppState('active'));
  await syncDevice(viewer);
  await addMemory(phone, child, { title: 'First snow' });
  await syncDevice(phone);

  await firePollTimer();

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
});

test('an app in the background does not poll', async () => {
  await renderApp(viewer);

  const timers = takePollTimers(() => ['active', 'background'].forEach(setAppState));

  expect(timers).toEqual([]);
});

test('a poll applies a removal', async () => {
  await removeMember(phone, viewer);

  await syncIfChanged(viewer.context);

  expect(await listRows(viewer, 'child')).toMatchObject([{ accessStatus: 'removed' }]);
});

test('a poll without a change makes one request, no transaction and no activity', async () => {
  await addMemory(phone, child);
  await syncDevice(phone);
  const onActivity = jest.fn();
  getSyncEngine(phone.context).addActivityListener(onActivity);
  const runTransaction = jest.spyOn(phone.context.database, 'runTransaction');

  const requests = await recordRequests(phone, () => syncIfChanged(phone.context));

  expect(requests).toEqual(['GET /sync/status']);
  expect(runTransaction).not.toHaveBeenCalled();
  expect(onActivity).not.toHaveBeenCalled();
});

test('a failed poll sets no sync error', async () => {
  phone.adapters.network.failRequests('');

  await expect(syncIfChanged(phone.context)).rejects.toMatchObject({ code: 'server_unreachable' });

  expect(getSyncEngine(phone.context).getActivity().records.error).toBeNull();
});

test('does not poll while sync is off', async () => {
  await stopSync(phone.context);

  expect(await recordRequests(phone, () => syncIfChanged(phone.context))).toEqual([]);
});

test('does not poll during the backoff after a failed run', async () => {
  phone.adapters.network.failRequests('');
  await expect(runSync(phone.context)).rejects.toMatchObject({ code: 'server_unreachable' });

  expect(await recordRequests(phone, () => syncIfChanged(phone.context))).toEqual([]);
});
