import { listAnniversaryDates } from '@minnebo/domain/onThisDay.js';
import { selectEarliestVisibleDate, selectMemoriesOnDates } from '../database/onThisDay.js';
import { getChild } from './common/access.js';
import { assertChildHasFeature } from './premium/plans.js';
import { getSetting, updateSettings } from './settings.js';

/** Returns the memories that have an anniversary on `today`, newest first. Needs Premium. */
export async function listOnThisDayMemories(context, { childId, today }) {
  await assertChildHasFeature(context, await getChild(context, childId), 'onThisDay');
  return listAnniversaryMemories(context, { childId, today });
}

/**
 * Returns `{ date, memoryCount }` of what Premium would show on `today`. Returns null if that is
 * nothing, and always once the offer has been dismissed.
 */
export async function getOnThisDayOffer(context, { childId, today }) {
  if (await getSetting(context, 'isOnThisDayOfferDismissed')) return null;
  const memories = await listAnniversaryMemories(context, { childId, today });
  return memories.length > 0 ? { date: memories[0].date, memoryCount: memories.length } : null;
}

export function dismissOnThisDayOffer(context) {
  return updateSettings(context, { isOnThisDayOfferDismissed: true });
}

async function listAnniversaryMemories({ database }, { childId, today }) {
  const earliestDate = await selectEarliestVisibleDate(database, childId);
  if (!earliestDate) return [];
  return selectMemoriesOnDates(database, childId, listAnniversaryDates({ earliestDate, today }));
}
