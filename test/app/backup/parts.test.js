import { randomUUID } from 'node:crypto';
import { previewExport } from '../../../src/services/backup/export/contents.js';
import {
  exportJournal,
  exportNextPart,
} from '../../../src/services/backup/export/exportJournal.js';
import { saveRecapStory } from '../../../src/services/recaps/editing.js';
import { generateDueRecaps } from '../../../src/services/recaps/generation.js';
import { sendRecap } from '../../../src/services/recaps/sending.js';
import { getSetting } from '../../../src/services/settings.js';
import { freeUpSpace } from '../../../src/services/storage/eviction.js';
import { listIds } from '../../../src/utils/collections.js';
import { createDevice } from '../../support/device.js';
import { HTML_OPTIONS, restoreArchive, restoreOnNewPhone } from '../../support/features/backup.js';
import {
  addLargeVideos,
  AVAILABLE_BYTES_FOR_ONE_VIDEO,
} from '../../support/features/exportParts.js';
import { addLetter } from '../../support/features/letters.js';
import { listRecaps } from '../../support/features/recaps.js';
import { addYearbook } from '../../support/features/yearbooks.js';
import { addMemory } from '../../support/fixtures.js';
import { countMediaFiles, listCachedNames } from '../../support/storage.js';
import { joinFamily, signInDevice, syncDevice, syncDevices } from '../../support/sync.js';
import {
  listRows,
  OWNER_EMAIL,
  readJournal,
  startOwnerScenario,
} from '../../support/syncScenario.js';

const OPTIONS = { format: 'json', includesPrivate: true };

let server;
let phone;
let child;
let memories;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  memories = await addLargeVideos(phone, child, [
    '2025-06-02',
    '2025-06-03',
    '2025-06-04',
    '2025-06-05',
  ]);
  const [recap] = await listRecaps(phone, child);
  await saveRecapStory(phone.context, { id: recap.id, story: 'A year of films.' });
  await addYearbook(phone, child, { year: 2025 });
  await addLetter(phone, child);
});

// The fake disk regains no space from a deleted file, so each part starts with the same amount.
function exportFirstPart(options = OPTIONS) {
  phone.disk.setAvailableBytes(AVAILABLE_BYTES_FOR_ONE_VIDEO);
  return exportJournal(phone.context, options);
}

function exportPartAfter(archive) {
  phone.disk.setAvailableBytes(AVAILABLE_BYTES_FOR_ONE_VIDEO);
  return exportNextPart(phone.context, archive);
}

async function saveArchive(archive) {
  const { files } = phone.context;
  const uri = files.getCacheUri(`saved/${randomUUID()}.zip`);
  await files.moveFile(archive.uri, uri);
  return { ...archive, uri };
}

async function exportAllParts(options) {
  const archives = [await saveArchive(await exportFirstPart(options))];
  while (archives.length < archives[0].partCount) {
    archives.push(await saveArchive(await exportPartAfter(archives.at(-1))));
  }
  return archives;
}

/** Generates the due recaps after each part, as the app does after every change. */
async function restoreParts(archives) {
  const device = await createDevice({ plan: 'premium', now: phone.adapters.clock.getNow() });
  for (const { uri } of archives) {
    await restoreArchive(device, uri);
    await generateDueRecaps(device.context);
  }
  return device;
}

test('a part is a valid export by itself', async () => {
  const archives = await exportAllParts();

  const newPhone = await restoreOnNewPhone(archives[2].uri);

  expect(await listRows(newPhone, 'memory')).toMatchObject([{ date: '2025-06-04' }]);
});

test.each([[[0, 1, 2, 3]], [[3, 2, 1, 0]], [[2, 0, 3, 1]]])(
  'restoring the parts in the order %j gives the whole journal',
  async (indexes) => {
    const archives = await exportAllParts();

    const newPhone = await restoreParts(indexes.map((index) => archives[index]));

    expect(await readJournal(newPhone)).toEqual(
      (await readJournal(phone)).map((record) => ({
        ...record,
        authorId: record.authorId && expect.any(String),
      })),
    );
    expect((await listRows(newPhone, 'recap'))[0].memoryIds).toEqual(listIds(memories));
    expect(await countMediaFiles(newPhone)).toBe(8);
  },
);

test('two memories with equal content share a part', async () => {
  const { kind, date, media } = memories[1];
  await addMemory(phone, child, { kind, date, media, assets: [] });
  phone.disk.setAvailableBytes(AVAILABLE_BYTES_FOR_ONE_VIDEO + 3e6);

  const { parts } = await previewExport(phone.context, OPTIONS);

  expect(parts.map(({ memoryIds }) => memoryIds.length)).toEqual([1, 2, 2]);
});

test('only the last part counts as a backup', async () => {
  const archives = await exportAllParts();

  expect(archives.map((archive) => archive.isBackup)).toEqual([false, false, false, true]);
});

test('an export is finished once its last part is made', async () => {
  await exportAllParts();

  expect(await getSetting(phone.context, 'lastSavedExportPart')).toBeNull();
});

test('a sync between two restored parts leaves a sent recap with the family', async () => {
  const viewer = await joinFamily({ server, owner: phone, child, role: 'viewer' });
  const [recap] = await listRecaps(phone, child, 'week');
  await sendRecap(phone.context, recap.id);
  await syncDevice(phone);
  const [firstArchive] = await exportAllParts();
  const newPhone = await restoreOnNewPhone(firstArchive.uri, { server });

  await signInDevice(newPhone, server, OWNER_EMAIL);
  await syncDevices(newPhone, viewer);

  expect(await listRows(viewer, 'recap')).toHaveLength(1);
});

test('a part replaces the previous one on the device', async () => {
  await exportPartAfter(await exportFirstPart());

  expect(await listCachedNames(phone, 'export')).toEqual([
    expect.stringMatching(/-part-2-of-4\.zip$/),
  ]);
});

test('the HTML export is split too', async () => {
  expect(await exportAllParts(HTML_OPTIONS)).toHaveLength(4);
});

test('fails before the first part if one memory does not fit', async () => {
  phone.disk.setAvailableBytes(AVAILABLE_BYTES_FOR_ONE_VIDEO - 2e6);

  await expect(exportJournal(phone.context, OPTIONS)).rejects.toMatchObject({ code: 'disk_full' });
});

describe('with originals that only the server has', () => {
  beforeEach(async () => {
    await syncDevice(phone);
    await freeUpSpace(phone.context);
  });

  test('the parts hold them', async () => {
    const newPhone = await restoreParts(await exportAllParts());

    expect(await countMediaFiles(newPhone)).toBe(8);
  });

  test('they do not stay on the device', async () => {
    await exportAllParts();

    expect(await countMediaFiles(phone)).toBe(4);
  });

  test('a part that failed offline can be made again', async () => {
    const archive = await exportFirstPart();
    phone.adapters.network.setOnline(false);
    await expect(exportPartAfter(archive)).rejects.toMatchObject({ code: 'offline' });

    phone.adapters.network.setOnline(true);

    expect(await exportPartAfter(archive)).toMatchObject({ partNumber: 2 });
  });

  test('an offline export goes on without them once the user accepts it', async () => {
    phone.adapters.network.setOnline(false);
    const { incompleteRecords } = await previewExport(phone.context, OPTIONS);

    const archive = await exportFirstPart({
      ...OPTIONS,
      acceptedRecordIds: listIds(incompleteRecords),
    });

    expect(incompleteRecords).toHaveLength(4);
    expect(archive).toMatchObject({ partCount: 1 });
  });
});
