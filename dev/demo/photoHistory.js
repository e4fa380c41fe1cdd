import { addDays, countDaysBetween } from '@minnebo/domain/calendarDate.js';
import { saveRecords } from '../../src/database/common/records.js';
import { getChild, getUserId } from '../../src/services/common/access.js';
import { getTimestamp, getToday } from '../../src/services/common/time.js';
import { buildMemory } from '../../src/services/memories.js';
import { getTranslator } from '../../src/services/settings.js';
import { getFallbackTitle } from '../../src/utils/formatters.js';

const MEMORY_COUNT = 2000;
const PRIVATE_INTERVAL = 11;

/** Spreads memories from the birth date to today. They share the files of the media `items`. */
export async function savePhotoHistory(context, childId, items) {
  const t = await getTranslator(context);
  const authorId = await getUserId(context);
  const { birthDate } = await getChild(context, childId);
  const dayCount = countDaysBetween(birthDate, getToday(context));

  const memories = Array.from({ length: MEMORY_COUNT }, (_, index) => {
    const item = items[index % items.length];
    const date = addDays(birthDate, Math.round((index / MEMORY_COUNT) * dayCount));
    return buildMemory(context, {
      childId,
      authorId,
      kind: item.type,
      date,
      title: getFallbackTitle(t, date),
      titleSuggested: true,
      isPrivate: index % PRIVATE_INTERVAL === 0,
      updatedAt: getTimestamp(context),
      media: [item],
    });
  });
  await saveRecords(context.database, 'memory', memories);
}
