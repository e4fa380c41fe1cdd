import { uniqBy } from 'es-toolkit/array';
import { formatList } from './formatters.js';

/** An account has a name only once it has invited or joined a family. */
export function formatAuthorName(t, { authorName, isOwn }) {
  return authorName ?? t(isOwn ? 'comments.ownName' : 'family.unnamedMember');
}

/** Names each author once, because two phones of an account can each hold an unsynced reaction. */
export function formatReactionAuthors(t, reactions) {
  const authors = uniqBy(reactions, (reaction) => reaction.authorId);
  // The user comes first, because comments.ownName is capitalized.
  authors.sort((first, second) => Number(second.isOwn) - Number(first.isOwn));
  const names = authors.map((author) => formatAuthorName(t, author));
  return formatList(t, names);
}
