// Every function takes the `versions` of a three-way merge: `{ base, local, remote }`. `base` is the
// version that both sides started from, or null if it is unknown, in which case every differing field
// counts as changed on both sides.

const TEXT_SEPARATOR = '\n\n';

/** Returns the side that changed the value, and `remote` if both or neither did. */
export function selectChangedSide({ base, local, remote }, getValue) {
  const isOnlyLocalChanged =
    base && getValue(remote) === getValue(base) && getValue(local) !== getValue(base);
  return isOnlyLocalChanged ? local : remote;
}

export function isChangedOnBothSides({ base, local, remote }, getValue) {
  if (getValue(local) === getValue(remote)) return false;
  return !base || (getValue(local) !== getValue(base) && getValue(remote) !== getValue(base));
}

export function mergeFields(versions) {
  return Object.fromEntries(
    Object.keys({ ...versions.remote, ...versions.local }).map((field) => [
      field,
      mergeField(versions, field),
    ]),
  );
}

/** Merges the photo selection in `field`. If both sides changed it, a non-empty one wins. */
export function mergeSelection(versions, field, getValue = createFieldSerializer(field)) {
  return selectSelectionSide(versions, field, getValue)[field];
}

export function selectSelectionSide(versions, field, getValue) {
  const isConflict = isChangedOnBothSides(versions, getValue);
  const isRemoteEmpty = !versions.remote[field]?.length;
  return isConflict && isRemoteEmpty ? versions.local : selectChangedSide(versions, getValue);
}

/** Merges a text that is generated until `editedField` is true. `sources` are the kept sides. */
export function mergeText(versions, textField, editedField) {
  const sources = listTextSources(versions, textField, editedField);
  return {
    sources,
    text: sources.map((source) => source[textField]).join(TEXT_SEPARATOR),
    isEdited: sources[0][editedField],
  };
}

function mergeField(versions, field) {
  return selectChangedSide(versions, createFieldSerializer(field))[field];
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
