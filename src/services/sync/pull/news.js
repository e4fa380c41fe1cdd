import { insertNews, NEWS_TYPES } from '../../../database/news.js';
import { getUserId } from '../../common/access.js';

/**
 * Stores other authors' new shared records as news, in the context's transaction. A tombstone of a
 * known record is stored with `isSeen`, so that sharing the record again is no news.
 */
export async function storeNews(context, matches) {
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

function isKnown({ localRow, outboxEntry }) {
  return Boolean(localRow || outboxEntry);
}
