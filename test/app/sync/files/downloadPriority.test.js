import { waitFor } from '@testing-library/react-native';
import { getSyncEngine } from '../../../../src/services/sync/engine.js';
import { downloadOriginal } from '../../../../src/services/sync/files/originals.js';
import { pauseBackgroundTransfers } from '../../../../src/services/sync/files/transferPriority.js';
import {
  downloadMissingFiles,
  requestThumbnail,
  stopSync,
} from '../../../../src/services/sync/index.js';
import { registerCleanup } from '../../../support/cleanup.js';
import { addTextMemories } from '../../../support/features/backup.js';
import { startViewerScenario } from '../../../support/features/viewerScenario.js';
import { addMemory } from '../../../support/fixtures.js';
import { renderApp } from '../../../support/renderApp.js';
import { syncDevice } from '../../../support/sync.js';
import { listRows } from '../../../support/syncScenario.js';

/** The viewer has the records of two photos, and none of their files. */
async function startPhotoScenario() {
  const { phone, viewer, child } = await startViewerScenario();
  await addMemory(phone, child, { kind: 'photo', date: '2026-01-01' });
  await addMemory(phone, child, { kind: 'photo' });
  await syncDevice(phone);
  await getSyncEngine(viewer.context).records.requestRun();
  const [oldItem, newItem] = await listItems(viewer);
  return { viewer, oldItem, newItem };
}

async function listItems(device) {
  return (await listRows(device, 'memory')).flatMap((memory) => memory.media);
}

/** Returns `listLaterKeys()`, which awaits the background run and lists the files requested since. */
async function stallBackgroundDownloads({ adapters: { network }, context }) {
  const responses = [network.holdResponse('GET /media'), network.holdResponse('GET /media')];
  const backgroundRun = downloadMissingFiles(context);
  await Promise.all(responses.map((response) => response.waitUntilHeld()));
  const startIndex = network.requests.length;
  return async () => {
    await backgroundRun;
    const downloads = network.requests.slice(startIndex).filter(({ method }) => method === 'GET');
    return downloads.map(({ path }) => path.replace('/media/', ''));
  };
}

test('a thumbnail on screen interrupts the background downloads, which then fetch the rest', async () => {
  const { viewer, oldItem, newItem } = await startPhotoScenario();
  const listLaterKeys = await stallBackgroundDownloads(viewer);

  requestThumbnail(viewer.context, oldItem);

  expect(await listLaterKeys()).toEqual([oldItem.thumbnailKey, newItem.thumbnailKey]);
});

test('a thumbnail that has left the screen has no priority', async () => {
  const { viewer, oldItem } = await startPhotoScenario();

  const cancelRequest = requestThumbnail(viewer.context, oldItem);
  cancelRequest();
  await getSyncEngine(viewer.context).thumbnails.requestRun();

  expect(await listItems(viewer)).toMatchObject([{ thumbnailPath: null }, { thumbnailPath: null }]);
});

test('an opened photo interrupts the background downloads', async () => {
  const { viewer, oldItem } = await startPhotoScenario();
  const listLaterKeys = await stallBackgroundDownloads(viewer);

  await downloadOriginal(viewer.context, oldItem);

  expect(await listLaterKeys()).toEqual([
    oldItem.remoteKey,
    expect.any(String),
    expect.any(String),
  ]);
});

test("the Timeline's cards request their own thumbnails", async () => {
  const { viewer } = await startPhotoScenario();
  pauseBackgroundTransfers(viewer.context);
  registerCleanup(() => stopSync(viewer.context));

  await renderApp(viewer);

  const storedItem = { thumbnailPath: expect.any(String) };
  await waitFor(async () =>
    expect(await listItems(viewer)).toMatchObject([storedItem, storedItem]),
  );
});

test('On This Day requests the thumbnail of a memory that is far down the Timeline', async () => {
  const { phone, viewer, child } = await startViewerScenario();
  await addMemory(phone, child, { kind: 'photo', date: '2025-06-17' });
  await addTextMemories(phone, child, 60);
  await syncDevice(phone);
  pauseBackgroundTransfers(viewer.context);
  registerCleanup(() => stopSync(viewer.context));

  await renderApp(viewer);

  await waitFor(async () =>
    expect(await listItems(viewer)).toMatchObject([{ thumbnailPath: expect.any(String) }]),
  );
});
