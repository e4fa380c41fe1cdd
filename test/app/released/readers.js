import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { listChildren } from '../../../src/services/children/children.js';
import { openDraft } from '../../../src/services/composer/drafts.js';
import { listLetters } from '../../../src/services/letters/letters.js';
import { listMilestones } from '../../../src/services/milestones.js';
import { getRecapMemoryPage, getRecapPage } from '../../../src/services/recaps/recaps.js';
import { listDeletedMemories } from '../../../src/services/recentlyDeleted.js';
import { downloadOriginal } from '../../../src/services/sync/files/originals.js';
import { getTimelinePage } from '../../../src/services/timeline.js';
import { listYearbookRecords } from '../../../src/services/yearbooks/yearbooks.js';
import { listIds } from '../../../src/utils/collections.js';
import { addMediaHashes, EXPECTED, sortById } from '../../support/releasedFixtures.js';

// These functions read through the services that the screens use, so they depend on no table.

const childId = EXPECTED.child.id;
const AFTER_LAST_UNLOCK_DATE = '2044-01-01T12:00:00.000Z';

/** Returns what every role can read. `memories` includes Recently deleted. */
export async function readFamilyContent({ context }) {
  const child = (await listChildren(context)).find(({ id }) => id === childId);
  return {
    child: await addFileHashes(context, child),
    memories: await readMemories(context),
    recaps: await readRecaps(context),
  };
}

export async function readOwnerContent(device) {
  const { milestones } = await listMilestones(device.context, childId);
  return {
    ...(await readFamilyContent(device)),
    milestones: milestones.filter((milestone) => milestone.custom),
    yearbooks: await listYearbookRecords(device.context, childId),
  };
}

/** Moves the device's clock past every unlock date first. */
export function readUnlockedLetters({ adapters, context }) {
  adapters.clock.setNow(AFTER_LAST_UNLOCK_DATE);
  return listLetters(context, childId);
}

export async function readDraftMemory({ context }, target) {
  return addFileHashes(context, (await openDraft(context, target)).memory);
}

async function readMemories(context) {
  const { memories } = await getTimelinePage(context, { childId });
  const allMemories = sortById([...memories, ...(await listDeletedMemories(context))]);
  return Promise.all(allMemories.map((memory) => addFileHashes(context, memory)));
}

async function readRecaps(context) {
  const recaps = [];
  for (const recap of (await getRecapPage(context, { childId })).items) {
    const { items: memories } = await getRecapMemoryPage(context, recap.id);
    recaps.push({ ...recap, memoryIds: listIds(memories) });
  }
  return recaps;
}

/** Downloads an original that the device lacks, and rejects if the device has no server. */
async function addFileHashes(context, record) {
  const readBytes = (path) =>
    path && readFileSync(fileURLToPath(context.files.getDocumentUri(path)));
  const media = [];
  for (const item of record.media) {
    const originalPath = await downloadOriginal(context, item);
    media.push(addMediaHashes(item, readBytes(originalPath), readBytes(item.thumbnailPath)));
  }
  return { ...record, media };
}
