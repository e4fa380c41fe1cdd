import { isChangedOnBothSides, selectChangedSide } from './threeWayMerge.js';

/** `needsConflictCopy` is true when `memory` lacks local text or media. */
export function mergeMemory(versions) {
  const mergeField = (field) => selectChangedSide(versions, (memory) => memory[field])[field];
  const { title, titleSuggested } = selectChangedSide(versions, (memory) => memory.title);

  return {
    memory: {
      ...versions.remote,
      ...mergeVisibility(versions),
      kind: mergeField('kind'),
      date: mergeField('date'),
      milestoneId: mergeField('milestoneId'),
      isConflictCopy: mergeField('isConflictCopy'),
      updatedAt: mergeField('updatedAt'),
      title,
      titleSuggested,
      body: mergeField('body'),
      media: mergeMedia(versions),
    },
    needsConflictCopy:
      isChangedOnBothSides(versions, (memory) => memory.title) ||
      isChangedOnBothSides(versions, (memory) => memory.body) ||
      (!versions.base && isChangedOnBothSides(versions, joinMediaIds)),
  };
}

/** Compares the text and the media, which are what a conflict copy preserves. */
export function hasSameContent(memory, otherMemory) {
  return (
    memory.title === otherMemory.title &&
    memory.body === otherMemory.body &&
    joinMediaIds(memory) === joinMediaIds(otherMemory)
  );
}

function mergeVisibility(versions) {
  const getVisibility = (memory) => `${memory.isPrivate} ${memory.deletedAt}`;
  if (!isChangedOnBothSides(versions, getVisibility)) {
    const { isPrivate, deletedAt } = selectChangedSide(versions, getVisibility);
    return { isPrivate, deletedAt };
  }
  const deletionTimes = [versions.local.deletedAt, versions.remote.deletedAt];
  return {
    isPrivate: true,
    deletedAt: deletionTimes.includes(null) ? null : deletionTimes.sort()[1],
  };
}

/** Applies both sides' additions and removals. */
function mergeMedia({ base, local, remote }) {
  if (!base) return remote.media;
  const hasItem = (memory, item) => memory.media.some(({ id }) => id === item.id);
  return [
    ...remote.media.filter((item) => hasItem(local, item) || !hasItem(base, item)),
    ...local.media.filter((item) => !hasItem(base, item) && !hasItem(remote, item)),
  ];
}

function joinMediaIds(memory) {
  return memory.media.map((item) => item.id).join();
}
