import { Asset } from 'expo-asset';
import { listChildren, saveChild } from '../../src/services/children.js';
import { openJournal, runInTransaction } from '../../src/services/journal.js';
import { importAsset } from '../../src/services/media/importing.js';
import { buildMemory, saveMemory } from '../../src/services/memories.js';
import { getLanguage } from '../../src/services/settings.js';
import { getToday } from '../../src/services/time.js';
import { createFakeBilling } from '../../test/fakes/billing.js';
import { buildDemoJournal } from './journal.js';

const requireMedia = require.context('./media');

/** Fills an empty journal through the app's services, with Premium whatever the selected plan. */
export async function loadDemoJournal(adapters) {
  const billing = createFakeBilling({ plan: 'premium', clock: adapters.clock });
  const context = await openJournal({ ...adapters, billing });
  const isEmpty = (await listChildren(context)).length === 0;
  if (isEmpty) await runInTransaction(context, saveDemoJournal);
  await context.database.closeConnection();
}

async function saveDemoJournal(context) {
  const language = await getLanguage(context);
  const { child, memories } = buildDemoJournal({ today: getToday(context), language });
  const avatarAsset = await loadAsset(child.avatar);
  const { id: childId } = await saveChild(context, { ...child, avatarAsset });

  const importFile = async (file) => importAsset(context, await loadAsset(file));
  const mediaLists = await Promise.all(
    memories.map(({ media }) => Promise.all(media.map(importFile))),
  );
  for (const [index, memory] of memories.entries()) {
    const fields = { ...memory, childId, media: mediaLists[index] };
    await saveMemory(context, buildMemory(context, fields));
  }
}

async function loadAsset(file) {
  const { localUri } = await Asset.fromModule(requireMedia(`./${file.fileName}`)).downloadAsync();
  return { ...file, uri: localUri, exif: null };
}
