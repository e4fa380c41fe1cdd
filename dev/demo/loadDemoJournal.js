import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { Asset } from 'expo-asset';
import { saveRecords } from '../../src/database/common/records.js';
import { memberTable } from '../../src/database/family/members.js';
import { listChildren, saveChild } from '../../src/services/children/children.js';
import { LOCAL_AUTHOR_ID } from '../../src/services/common/access.js';
import { createId } from '../../src/services/common/ids.js';
import { openJournal, runInTransaction } from '../../src/services/common/journal.js';
import { getTimestamp, getToday } from '../../src/services/common/time.js';
import { importAsset } from '../../src/services/media/importing.js';
import { buildMemory, saveMemory } from '../../src/services/memories.js';
import { getLanguage } from '../../src/services/settings.js';
import { createFakeBilling } from '../../test/fakes/billing.js';
import { DISPLAY_NAMES } from './feedback.js';
import { buildDemoJournal } from './journal.js';
import { savePhotoHistory } from './photoHistory.js';

const requireMedia = require.context('./media');

/** Fills an empty journal through the app's services, with Premium whatever the selected plan. */
export async function loadDemoJournal(adapters, { isLarge }) {
  const billing = createFakeBilling({ plan: 'premium', clock: adapters.clock });
  const context = await openJournal({ ...adapters, billing });
  const isEmpty = (await listChildren(context)).length === 0;
  if (isEmpty) {
    await runInTransaction(context, (transactionContext) =>
      saveDemoJournal(transactionContext, isLarge),
    );
  }
  await context.database.closeConnection();
}

async function saveDemoJournal(context, isLarge) {
  const language = await getLanguage(context);
  const { child, memories } = buildDemoJournal({ today: getToday(context), language });
  const avatarAsset = await loadAsset(child.avatar);
  const { id: childId } = await saveChild(context, { ...child, avatarAsset });

  const importFile = async (file) => importAsset(context, await loadAsset(file));
  const mediaLists = await Promise.all(
    memories.map(({ media }) => Promise.all(media.map(importFile))),
  );
  const authorIds = await saveAuthors(context, childId);
  for (const [index, { feedback, ...memory }] of memories.entries()) {
    const fields = { ...memory, childId, media: mediaLists[index] };
    const { id: memoryId } = await saveMemory(context, buildMemory(context, fields));
    for (const { type, login, body } of feedback) {
      const row = { id: createId(context), childId, memoryId, authorId: authorIds[login], body };
      await saveRecords(context.database, type, [{ ...row, createdAt: getTimestamp(context) }]);
    }
  }
  if (isLarge) await savePhotoHistory(context, childId, filterVisualMedia(mediaLists.flat()));
}

/** Returns each login's `authorId`. The journal has no family, so the relatives are former members. */
async function saveAuthors(context, childId) {
  const relativeIds = { secondOwner: createId(context), contributor: createId(context) };
  const members = Object.entries(relativeIds).map(([login, userId]) => ({
    id: createId(context),
    childId,
    userId,
    displayName: DISPLAY_NAMES[login],
    role: 'contributor',
    status: 'removed',
  }));
  await memberTable.upsertRows(context.database, members);
  return { ...relativeIds, owner: LOCAL_AUTHOR_ID };
}

async function loadAsset(file) {
  const { localUri } = await Asset.fromModule(requireMedia(`./${file.fileName}`)).downloadAsync();
  return { ...file, uri: localUri, exif: null };
}
