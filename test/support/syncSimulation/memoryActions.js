import { isMemoryShared } from '@minnebo/domain/records/memory.js';
import { isMemoryEditable } from '../../../src/services/common/access.js';
import { deleteMemory, undeleteMemory } from '../../../src/services/memories.js';
import { purgeDeletedMemories } from '../../../src/services/recentlyDeleted.js';
import { addMemory, createPhotoAsset } from '../fixtures.js';
import { addPhoto, editMemory, findMemory } from '../syncScenario.js';
import { findLocalChild, listFamilyMemories } from './family.js';

/** What a user can do offline. Each takes `(family, device, index)`, where `index` picks a target. */
export const MEMORY_ACTIONS = {
  async createMemory(family, device, index) {
    if (!(await findLocalChild(family, device))?.canAddMemory) return;
    const memory = await addMemory(device, family.child, {
      // This kind is valid with any number of photos, and this date on any shifted clock.
      kind: 'milestone',
      date: family.child.birthDate,
      title: createWord(family),
      body: createWord(family),
      assets: [createPhotoAsset(device)],
      isPrivate: index === 0,
    });
    family.content.recordAddition(memory.media[0].sourceHash);
    if (isMemoryShared(memory)) family.privacy.recordCreation(device, memory);
  },
  extendTitle: createMemoryAction(isEditable, (family, device, memory) =>
    editMemory(device, memory, { title: `${memory.title} ${createWord(family)}` }),
  ),
  extendBody: createMemoryAction(isEditable, (family, device, memory) =>
    editMemory(device, memory, { body: `${memory.body} ${createWord(family)}` }),
  ),
  removeWord: createMemoryAction(isEditable, async (family, device, memory) => {
    const [removedWord, ...words] = memory.body.split(' ');
    await editMemory(device, memory, { body: words.join(' ') });
    family.content.recordRemoval([removedWord]);
  }),
  addPhoto: createMemoryAction(isEditable, async (family, device, memory) => {
    const { sourceHash } = await addPhoto(device, memory);
    family.content.recordAddition(sourceHash);
  }),
  removePhoto: createMemoryAction(isEditable, async (family, device, memory) => {
    const [removedItem, ...media] = memory.media;
    await editMemory(device, memory, { media });
    family.content.recordRemoval([removedItem?.sourceHash]);
  }),
  togglePrivate: createVisibilityAction(isEditable, (family, device, memory) =>
    editMemory(device, memory, { isPrivate: !memory.isPrivate }),
  ),
  deleteMemory: createVisibilityAction(isDeletable, async (family, device, memory) => {
    await deleteMemory(device.context, memory.id);
    family.content.recordDeletion(memory);
  }),
  undeleteMemory: createVisibilityAction(isDeleted, (family, device, memory) =>
    undeleteMemory(device.context, memory.id),
  ),
  purgeMemory: createMemoryAction(isDeleted, async (family, device, memory) => {
    await purgeDeletedMemories(device.context, [memory.id]);
    family.content.recordPurge(memory);
  }),
};

export function createMemoryAction(isCandidate, performAction) {
  return async (family, device, index) => {
    const memories = [];
    for (const memory of await listFamilyMemories(family, device)) {
      if (await isCandidate(device, memory, family)) memories.push(memory);
    }
    if (memories.length > 0) await performAction(family, device, memories[index % memories.length]);
  };
}

function createVisibilityAction(isCandidate, performAction) {
  return createMemoryAction(isCandidate, async (family, device, memory) => {
    await performAction(family, device, memory);
    family.privacy.recordVisibility(device, memory, await findMemory(device, memory));
  });
}

function isEditable({ context }, memory) {
  return !memory.deletedAt && isMemoryEditable(context, memory);
}

function isDeletable({ context }, memory) {
  return !memory.deletedAt && (memory.isPrivate || isMemoryEditable(context, memory));
}

function isDeleted(device, memory) {
  return memory.deletedAt !== null;
}

function createWord(family) {
  family.wordCount += 1;
  const word = `w${family.wordCount}`;
  family.content.recordAddition(word);
  return word;
}
