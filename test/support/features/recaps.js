import { saveRecapStory } from '../../../src/services/recaps/editing.js';
import { generateDueRecaps } from '../../../src/services/recaps/generation.js';
import { getRecapPage } from '../../../src/services/recaps/recaps.js';
import { startApiServer } from '../apiServer.js';
import { createDevice } from '../device.js';
import { addChild, addMemory } from '../fixtures.js';
import { joinFamily } from '../sync.js';
import { addOwnerPhone, editMemory, listRows } from '../syncScenario.js';

// 8 to 14 June 2026 is the last week that has ended on the device's clock.
const WEEK_MEMORIES = [
  { date: '2026-06-08', title: 'Puddles' },
  { date: '2026-06-10', title: 'A fever' },
  { date: '2026-06-14', title: 'Pancakes' },
];

export async function addMemories(device, child, fieldLists = WEEK_MEMORIES) {
  const memories = [];
  for (const fields of fieldLists) memories.push(await addMemory(device, child, fields));
  return memories;
}

export async function listRecaps(device, child, period) {
  return (await getRecapPage(device.context, { childId: child.id, period })).items;
}

/** Returns `{ child, memories, recap }` for a new child with last week's recap. */
export async function addWeekRecap(device, fieldLists) {
  const child = await addChild(device);
  const memories = await addMemories(device, child, fieldLists);
  await generateDueRecaps(device.context);
  const [recap] = await listRecaps(device, child, 'week');
  return { child, memories, recap };
}

/** `addWeekRecap` on a new Premium phone, which the result holds as `device`. */
export async function createDeviceWithRecap(fieldLists) {
  const device = await createDevice({ plan: 'premium' });
  return { device, ...(await addWeekRecap(device, fieldLists)) };
}

/** Saves the edit a minute after the device's last action. */
export function editMemoryLater(device, memory, changes) {
  device.adapters.clock.advanceTime(60_000);
  return editMemory(device, memory, changes);
}

/** `addWeekRecap` on the owner's synced `phone`, with a `server` and the device of a `viewer`. */
export async function startRecapScenario(fieldLists) {
  const server = await startApiServer();
  const phone = await addOwnerPhone(server);
  const journal = await addWeekRecap(phone, fieldLists);
  const viewer = await joinFamily({ server, owner: phone, child: journal.child, role: 'viewer' });
  return { server, phone, viewer, ...journal };
}

export async function addEditedRecap(device, child, story) {
  await addMemories(device, child);
  await generateDueRecaps(device.context);
  const [recap] = await listRecaps(device, child, 'week');
  await saveRecapStory(device.context, { id: recap.id, story, baseStory: recap.story });
  return (await listRows(device, 'recap')).find(({ id }) => id === recap.id);
}
