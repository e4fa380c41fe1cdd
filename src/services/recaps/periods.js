import { AppError } from '@minnebo/domain/errors.js';
import {
  getPeriodKey,
  getRecapId,
  isRecapAutomatic,
  listEndedPeriods,
  MIN_RECAP_MEMORY_COUNT,
} from '@minnebo/domain/recaps/recap.js';
import { differenceBy } from 'es-toolkit/array';
import { selectChildren } from '../../database/children.js';
import { selectById } from '../../database/common/table.js';
import {
  filterPeriodsByMemoryCount,
  recapTable,
  selectRecapHeaders,
} from '../../database/recaps/recaps.js';
import {
  getActiveRole,
  getChild,
  getDerivationAccountId,
  getUserId,
  isChildActionAllowed,
} from '../common/access.js';
import { getToday } from '../common/time.js';
import { getChildPlan } from '../premium/plans.js';
import { assertFullyPulled, isPartlyPulled } from '../sync/pull/partialPull.js';

// Decides which recaps exist. A header is a recap without its `story` and `memoryIds`.

/**
 * Returns the headers of the recaps that the user may see, newest first. `period` is null for all of
 * them. Family members see only sent recaps.
 */
export async function listRecapHeaders(context, child, { period, offset = 0, limit = Infinity }) {
  const periods = (await listVisiblePeriods(context, child))
    .filter((recap) => !period || recap.period === period)
    .sort((first, second) => (first.end + first.start < second.end + second.start ? 1 : -1));
  return periods.slice(offset, offset + limit).map(await createHeaderBuilder(context, child));
}

export async function countRecaps(context, childId) {
  return (await listVisiblePeriods(context, await getChild(context, childId))).length;
}

/** Returns `{ child, header }`. The header of an automatic recap can have too few memories. */
export async function findRecapHeader(context, id) {
  const storedRecap = await selectById(context.database, recapTable, id);
  if (!storedRecap) return findUnstoredHeader(context, id);
  const child = await getChild(context, storedRecap.childId);
  const isVisible = isRecapWriter(child) || (getActiveRole(child) && storedRecap.sentAt);
  if (!isVisible) throw createRecapNotFoundError(id);
  if (isRecapAutomatic(storedRecap)) await assertFullyPulled(context, child.id);
  return { child, header: storedRecap };
}

/** A derived ID cannot be decoded, so this derives the ID of each period, newest first. */
async function findUnstoredHeader(context, id) {
  for (const child of (await selectChildren(context.database)).filter(isRecapWriter)) {
    const storedHeaders = await selectRecapHeaders(context.database, child.id);
    const periods = await listAvailablePeriods(context, child, storedHeaders);
    const buildHeader = await createHeaderBuilder(context, child);
    const period = periods.findLast((candidate) => buildHeader(candidate).id === id);
    if (period) return { child, header: buildHeader(period) };
  }
  throw createRecapNotFoundError(id);
}

/** For each period, returns the sent recaps, else the edited ones, else the automatic one. */
async function listVisiblePeriods(context, child) {
  if (!getActiveRole(child)) {
    throw new AppError('forbidden', `access to childId ${child.id} was removed`);
  }
  const storedHeaders = await selectRecapHeaders(context.database, child.id);
  const sentHeaders = storedHeaders.filter((header) => header.sentAt);
  if (!isRecapWriter(child)) return sentHeaders;

  const duePeriods = await filterPeriodsByMemoryCount(context.database, {
    childId: child.id,
    periods: await listAvailablePeriods(context, child, storedHeaders),
    minMemoryCount: MIN_RECAP_MEMORY_COUNT,
  });
  const headersByKey = new Map(storedHeaders.map((header) => [getPeriodKey(header), header]));
  return [
    storedHeaders.filter((header) => header.isStoryEdited),
    duePeriods.map((period) => headersByKey.get(getPeriodKey(period)) ?? period),
  ].reduce(appendOtherPeriods, sentHeaders);
}

function appendOtherPeriods(periods, candidates) {
  return [...periods, ...differenceBy(candidates, periods, getPeriodKey)];
}

/** Without Premium, the periods up to the newest stored recap stay available. */
async function listAvailablePeriods(context, child, storedHeaders) {
  if (await isPartlyPulled(context, child.id)) return [];
  const hasPremium = (await getChildPlan(context, child)) === 'premium';
  if (!hasPremium && storedHeaders.length === 0) return [];
  const { birthDate } = child;
  const periods = listEndedPeriods({ birthDate, firstDate: birthDate, today: getToday(context) });
  if (hasPremium) return periods;
  const lastEnd = storedHeaders.reduce((latest, { end }) => (end > latest ? end : latest), '');
  return periods.filter(({ end }) => end <= lastEnd);
}

/** The returned function gives a period without a stored recap the header of a new one. */
async function createHeaderBuilder(context, child) {
  const accountId = await getDerivationAccountId(context, child);
  const authorId = await getUserId(context);
  return (period) => {
    if (period.id) return period;
    const header = { ...period, childId: child.id, authorId, isStoryEdited: false, sentAt: null };
    return { ...header, id: getRecapId({ ...header, accountId }) };
  };
}

export function isRecapWriter(child) {
  return isChildActionAllowed(child, 'recap.write');
}

function createRecapNotFoundError(id) {
  return new AppError('not_found', `recapId ${id} does not exist`, { reason: 'recap' });
}
