import { hasSameContent, mergeMemory } from '@minnebo/domain/records/memory.js';
import { selectLinkedMemories } from '../../database/siblings.js';
import { getChild, isMemoryEditable } from '../common/access.js';

// A memory for several children is one ordinary memory per child, with a common `linkId`.

/** Returns the other children's memories that an edit, hiding or deletion of `memory` changes too. */
export async function listLinkedMemories(context, memory) {
  const editableMemories = [];
  for (const linkedMemory of await selectLinkedMemories(context.database, memory)) {
    if (linkedMemory.childId === memory.childId) continue;
    if (await isMemoryEditable(context, linkedMemory)) editableMemories.push(linkedMemory);
  }
  return editableMemories;
}

/** Returns the child of each linked memory, with `isMemoryShared` if its family sees the memory. */
export async function listLinkedChildren(context, memory) {
  const children = [];
  for (const { childId, isPrivate } of await listLinkedMemories(context, memory)) {
    const child = await getChild(context, childId);
    children.push({ ...child, isMemoryShared: child.sharedCloud && !isPrivate });
  }
  return children;
}

/**
 * Returns `linkedMemory` with the changes from `base` to `memory`, or null if none applies to it. A
 * field that was edited for its child alone is kept. An edit can hide it, but never shares it.
 */
export function applyLinkedEdit(linkedMemory, { base, memory }) {
  const { data } = mergeMemory({
    base: { ...linkedMemory, ...pickContent(base) },
    local: { ...linkedMemory, ...pickContent(memory) },
    remote: linkedMemory,
  });
  const isPrivate = linkedMemory.isPrivate || (memory.isPrivate && !base.isPrivate);
  const editedMemory = { ...data, isPrivate };
  const isUnchanged =
    hasSameContent(editedMemory, linkedMemory) &&
    ['kind', 'date', 'isPrivate'].every((field) => editedMemory[field] === linkedMemory[field]);
  return isUnchanged ? null : editedMemory;
}

function pickContent({ kind, date, title, titleSuggested, body, media }) {
  return { kind, date, title, titleSuggested, body, media };
}
