import { mergeMemory } from './mergeMemory.js';
import { isChangedOnBothSides, selectChangedSide } from './threeWayMerge.js';

// Every function takes the `versions` of a three-way merge: `{ base, local, remote }`.

const TEXT_SEPARATOR = '\n\n';
const MERGE_FUNCTIONS = { child: mergeChild, recap: mergeRecap, yearbook: mergeYearbook };

/** Returns the merged `data`, and whether the local memory `needsConflictCopy`. */
export function mergeRecord(type, versions) {
  if (type === 'memory') {
    const { memory, needsConflictCopy } = mergeMemory(versions);
    return { data: memory, needsConflictCopy };
  }
  const mergeData = MERGE_FUNCTIONS[type] ?? mergeFields;
  return { data: mergeData(versions), needsConflictCopy: false };
}

export function mergeYearbook(versions) {
  const coverTitle = mergeText(versions, 'coverTitle', 'isCoverTitleEdited');
  return {
    ...mergeFields(versions),
    coverTitle: coverTitle.text,
    isCoverTitleEdited: coverTitle.isEdited,
    coverPhotoId: mergeSelection(versions, 'coverPhotoId'),
    chapters: versions.remote.chapters.map((remote, index) =>
      mergeChapter({
        base: versions.base?.chapters[index],
        local: versions.local.chapters[index],
        remote,
      }),
    ),
  };
}

function mergeChapter(versions) {
  const { text, isEdited } = mergeText(versions, 'text', 'isTextEdited');
  const photoIds = mergeSelection(versions, 'photoIds');
  return { ...versions.remote, text, isTextEdited: isEdited, photoIds };
}

function mergeChild(versions) {
  return { ...mergeFields(versions), media: mergeSelection(versions, 'media') };
}

function mergeRecap(versions) {
  const recap = mergeFields(versions);
  const { text, isEdited, sources } = mergeText(versions, 'story', 'isStoryEdited');
  // memoryIds follows the story, because it withdraws a story that quotes a now private memory.
  const memoryIds =
    versions.local.story === versions.remote.story
      ? recap.memoryIds
      : [...new Set(sources.flatMap((source) => source.memoryIds))];
  const sentAt = isSentAgain(versions) ? versions.local.sentAt : recap.sentAt;
  return { ...recap, story: text, isStoryEdited: isEdited, memoryIds, sentAt };
}

/** True when the server has withdrawn an earlier version of a recap that the owner has sent anew. */
function isSentAgain({ base, local, remote }) {
  return Boolean(base?.sentAt) && local.sentAt !== base.sentAt && remote.sentAt === null;
}

function mergeFields(versions) {
  return Object.fromEntries(
    Object.keys(versions.remote).map((field) => [field, mergeField(versions, field)]),
  );
}

function mergeField(versions, field) {
  return selectChangedSide(versions, createFieldSerializer(field))[field];
}

/** When both sides changed a choice of photos, a choice wins over an empty one. */
function mergeSelection(versions, field) {
  const isConflict = isChangedOnBothSides(versions, createFieldSerializer(field));
  const isRemoteEmpty = !versions.remote[field]?.length;
  return isConflict && isRemoteEmpty ? versions.local[field] : mergeField(versions, field);
}

function mergeText(versions, textField, editedField) {
  const sources = listTextSources(versions, textField, editedField);
  return {
    sources,
    text: sources.map((source) => source[textField]).join(TEXT_SEPARATOR),
    isEdited: sources[0][editedField],
  };
}

/** Returns the sides whose text is kept: an edited text over a generated one, or two edited ones. */
function listTextSources(versions, textField, editedField) {
  const { local, remote } = versions;
  const serializeText = (version) => `${Boolean(version[editedField])} ${version[textField]}`;
  if (!isChangedOnBothSides(versions, serializeText)) {
    return [selectChangedSide(versions, serializeText)];
  }
  if (!local[editedField]) return [remote[editedField] || remote[textField] ? remote : local];
  if (!remote[editedField]) return [local];
  // A text that already contains the other is not joined with it a second time.
  if (remote[textField].includes(local[textField])) return [remote];
  return local[textField].includes(remote[textField]) ? [local] : [remote, local];
}

function createFieldSerializer(field) {
  return (version) => JSON.stringify(version[field]);
}
