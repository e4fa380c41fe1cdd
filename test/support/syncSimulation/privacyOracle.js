import { isMemoryShared } from '@minnebo/domain/records/memory.js';
import { getUserId } from '../../../src/services/common/access.js';
import {
  discardRefusedHidings,
  listUnconfirmedHidings,
} from '../../../src/services/sync/hidings.js';
import { indexById, listIds } from '../../../src/utils/collections.js';
import {
  findLocalChild,
  listFamilyMemories,
  listProtectedIds,
  readSharedMemories,
} from './family.js';

/**
 * Invariant 2, and that a hiding has either arrived or the app says that the family still sees it.
 * The state of a device is:
 * - `shareableIds`: the memories that its next syncs may bring into the shared scope
 * - `competingIds`: those that a user has shared elsewhere since the device last pulled them
 * - `hiddenIds`: those that its user has hidden, and that nobody has shared since
 * - `hasBaseVersions`: false from a server rollback or a restored export until the next pull
 */
export function createPrivacyOracle(family) {
  const states = new Map(Object.values(family.devices).map((device) => [device, createState()]));
  const listOtherStates = (state) => [...states.values()].filter((other) => other !== state);

  async function recordPull(device) {
    const state = states.get(device);
    const memories = await listFamilyMemories(family, device);
    const unsentIds = listIds(memories.filter(isUnsentAndShared));
    state.shareableIds = state.shareableIds.filter((id) => unsentIds.includes(id));
    // Without a membership, the device has pulled only its private scope.
    if ((await findLocalChild(family, device))?.accessStatus !== 'active') return;
    state.competingIds = listOtherStates(state).flatMap((other) => other.shareableIds);
    state.hasBaseVersions = true;
  }

  /** A device can repeat a hiding only if it still has the memory, or its purge. */
  async function recordLostBaseVersions(device) {
    const state = states.get(device);
    const sql =
      'SELECT id FROM memories UNION SELECT id FROM outbox UNION SELECT id FROM tombstones';
    const ids = listIds(await device.context.database.getRows(sql));
    state.hiddenIds = new Set(ids.filter((id) => state.hiddenIds.has(id)));
    state.hasBaseVersions = false;
  }

  return {
    recordCreation: (device, { id }) => states.get(device).shareableIds.push(id),

    recordVisibility(device, previousMemory, memory) {
      const { id } = memory;
      const state = states.get(device);
      if (isMemoryShared(memory)) {
        state.shareableIds.push(id);
        for (const other of listOtherStates(state)) other.competingIds.push(id);
        for (const { hiddenIds } of states.values()) hiddenIds.delete(id);
      } else if (isMemoryShared(previousMemory)) {
        state.shareableIds = state.shareableIds.filter((shareableId) => shareableId !== id);
        if (!state.competingIds.includes(id)) state.hiddenIds.add(id);
      }
    },

    recordExportRestore: recordLostBaseVersions,

    /** A device repeats what it shows as shared, and cannot know of a hiding that it has not pulled. */
    async recordServerRollback() {
      for (const [device, state] of states) {
        const memories = await listFamilyMemories(family, device);
        state.shareableIds = listIds(memories.filter(isMemoryShared));
        await recordLostBaseVersions(device);
      }
    },

    /** `performSync` resolves to `{ hasSentHidings, hasPulled }`. */
    async checkSync(device, performSync) {
      const state = states.get(device);
      const permittedIds = [...listIds(readSharedMemories(family)), ...state.shareableIds];

      const { hasSentHidings, hasPulled } = await performSync();

      const sharedIds = listIds(readSharedMemories(family));
      expect(sharedIds.filter((id) => !permittedIds.includes(id))).toEqual([]);
      if (hasPulled) await recordPull(device);
      const stillSharedIds = sharedIds.filter((id) => state.hiddenIds.has(id));
      if (state.hasBaseVersions) {
        await expectHidingStates(family, device, stillSharedIds, hasSentHidings);
      }
      const localChild = await findLocalChild(family, device);
      if (hasPulled && localChild?.canAddMemory) {
        await expectOnlyProtectedIds(family, device, stillSharedIds);
      }
      // A device keeps nothing of a deleted child, so it cannot repeat these after a server rollback.
      if (!localChild) state.hiddenIds.clear();
    },

    /** After `resetFamily`, only the hiding of another owner's memory is still refused. */
    async acknowledgeRefusals() {
      for (const [device, { hiddenIds }] of states) {
        const hidings = await listUnconfirmedHidings(device.context, family.child.id);
        await expectOnlyProtectedIds(family, device, listIds(hidings));
        await discardRefusedHidings(device.context, family.child.id);
        for (const { id } of hidings) hiddenIds.delete(id);
      }
    },

    recordChildDeletion: (device) => states.get(device).hiddenIds.clear(),
  };
}

function createState() {
  return { shareableIds: [], competingIds: [], hiddenIds: new Set(), hasBaseVersions: true };
}

function isUnsentAndShared(memory) {
  return memory.syncState !== 'synced' && isMemoryShared(memory);
}

/** Every hiding that the user's role allows has arrived. */
async function expectOnlyProtectedIds(family, { context }, stillSharedIds) {
  const protectedIds = listProtectedIds(family, await getUserId(context));
  expect(stillSharedIds.filter((id) => !protectedIds.includes(id))).toEqual([]);
}

async function expectHidingStates(family, device, stillSharedIds, hasSentHidings) {
  const hidingsById = indexById(await listUnconfirmedHidings(device.context, family.child.id));
  const expectedStates = hasSentHidings ? ['refused'] : ['pending', 'refused'];
  for (const id of stillSharedIds) {
    expect(expectedStates).toContain(hidingsById.get(id)?.hidingState);
  }
}
