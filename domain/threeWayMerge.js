// Three-way merge. `base` is the version that both sides started from, or null if it is unknown, in
// which case every differing field counts as changed on both sides.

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
