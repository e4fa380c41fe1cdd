import { groupByKey } from './collections.js';
import { formatList } from './formatters.js';

/** An account has a name only once it has invited or joined a family. */
export function formatAuthorName(t, { authorName, isOwn }) {
  return authorName ?? t(isOwn ? 'comments.ownName' : 'family.unnamedMember');
}

/** Names each author once, because two phones of an account can each hold an unsynced reaction. */
export function formatReactionAuthors(t, reactions) {
  const groups = [...groupByKey(reactions, (reaction) => reaction.authorId).values()];
  // The user comes first, because comments.ownName is capitalized.
  groups.sort(([first], [second]) => Number(second.isOwn) - Number(first.isOwn));
  const names = groups.map(([reaction]) => formatAuthorName(t, reaction));
  return formatList(t, names);
}
