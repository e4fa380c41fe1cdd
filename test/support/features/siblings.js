import { listChildren } from '../../../src/services/children/children.js';
import { mergeChildren } from '../../../src/services/siblings/merge.js';
import {
  addMemoriesToChild,
  moveMemoriesToChild,
} from '../../../src/services/siblings/transfers.js';
import { createDevice } from '../device.js';
import { addChild, addMemory } from '../fixtures.js';
import { joinFamily, syncDevice } from '../sync.js';
import { listRows, startOwnerScenario } from '../syncScenario.js';

const SIBLING_FIELDS = { name: 'Leo', birthDate: '2026-02-01' };
/** Makes `sibling` a second journal for Mira. */
export const DUPLICATE_FIELDS = { name: 'Mira', birthDate: '2025-03-14' };

/** Returns `{ phone, child, sibling }` without a server. Mira, the `child`, is selected. */
export async function createDeviceWithSiblings(siblingFields = SIBLING_FIELDS) {
  const phone = await createDevice({ plan: 'premium' });
  const sibling = await addChild(phone, siblingFields);
  return { phone, sibling, child: await addChild(phone) };
}

/** Adds a synced `sibling` to `startOwnerScenario`. */
export async function startSiblingScenario(siblingFields = SIBLING_FIELDS) {
  const scenario = await startOwnerScenario();
  const sibling = await addChild(scenario.phone, siblingFields);
  await syncDevice(scenario.phone);
  return { ...scenario, sibling };
}

export function joinChild({ server, phone }, child, role = 'viewer') {
  return joinFamily({ server, owner: phone, child, role });
}

/** Returns `[memory, linkedMemory]`, which belong to `child` and `sibling`. */
export async function addLinkedMemories({ phone, child, sibling }, fields) {
  const { id } = await addMemory(phone, child, fields);
  const transfer = { memoryIds: [id], childId: sibling.id, visibility: 'shared' };
  await addMemoriesToChild(phone.context, transfer);
  return [(await listMemories(phone, child)).at(-1), (await listMemories(phone, sibling)).at(-1)];
}

export function moveMemory({ context }, memory, child, visibility) {
  return moveMemoriesToChild(context, { memoryIds: [memory.id], childId: child.id, visibility });
}

/** Merges `sibling` into `child`. */
export function mergeSibling({ phone, child, sibling }, visibility, task) {
  const merge = { sourceId: sibling.id, destinationId: child.id, visibility };
  return mergeChildren(phone.context, merge, task);
}

/** Includes Recently deleted. */
export async function listMemories(device, child) {
  return (await listRows(device, 'memory')).filter(({ childId }) => childId === child.id);
}

export async function listVisibleChildIds({ context }) {
  return (await listChildren(context)).map((child) => child.id);
}
