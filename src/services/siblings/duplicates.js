import { normalizeSearchText } from '@minnebo/domain/text.js';
import { sortBy } from 'es-toolkit/array';
import { isChildActionAllowed } from '../common/access.js';

/** Returns the other `children` that the user may merge with `child`. */
export function listMergeableChildren(children, child) {
  return children.filter((other) => other.id !== child.id && selectMergeDirection(child, other));
}

/** Returns a mergeable child with the name and birth date of `child`, or undefined. */
export function findDuplicateChild(children, child) {
  return listMergeableChildren(children, child).find(
    ({ name, birthDate }) =>
      birthDate === child.birthDate &&
      normalizeSearchText(name) === normalizeSearchText(child.name),
  );
}

/**
 * Returns `{ source, destination }`, or undefined if the user's roles allow no merge. A journal with
 * a family is kept, and otherwise the older one, so two phones never delete one each.
 */
export function selectMergeDirection(child, otherChild) {
  const isUnshared = ({ sharedCloud }) => !sharedCloud;
  const [first, second] = sortBy([child, otherChild], [isUnshared, 'createdAt', 'id']);
  return [
    { source: second, destination: first },
    { source: first, destination: second },
  ].find(
    ({ source, destination }) =>
      isChildActionAllowed(source, 'child.delete') &&
      isChildActionAllowed(destination, 'child.write'),
  );
}
