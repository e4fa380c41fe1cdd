import { insertNews, NEWS_TYPES } from '../../../database/news.js';
import { getUserId } from '../../common/access.js';

/**
 * Stores as news each of another author's shared records that the device did not know, in the
 * context's transaction. A known record that leaves the shared scope is stored as seen.
 */
export async function recordArrivals(context, matches) {
  const userId = await getUserId(context);
  const items = matches
    .filter(({ record, localRecord }) =>
      record.data ? !isKnown(localRecord) : isKnown(localRecord),
    )
    .map(({ record }) => record)
    .filter(
      ({ type, scope, authorId }) =>
        NEWS_TYPES.includes(type) && scope === 'shared' && authorId !== userId,
    )
    .map(({ id, childId, type, revision, data }) => ({
      id,
      childId,
      type,
      revision,
      isSeen: !data,
    }));
  await insertNews(context.database, items);
}

function isKnown({ row, entry }) {
  return Boolean(row || entry);
}
