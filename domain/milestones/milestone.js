import { ADULT_AGE_YEARS } from '../age.js';
import { AppError } from '../errors.js';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../records/fields.js';
import { normalizeLine, normalizeParagraphs } from '../text.js';
import { validateRequiredText, validateTextLength } from '../validation.js';

const SUGGESTION_MARGIN_MONTHS = 2;
// The last month in which the child is 18.
const MAX_AGE_MONTHS = ADULT_AGE_YEARS * 12 + 11;

function isAgeInRange({ typicalAgeMonthsFrom, typicalAgeMonthsTo }, ageInMonths) {
  return ageInMonths >= typicalAgeMonthsFrom && ageInMonths <= typicalAgeMonthsTo;
}

export function isMilestoneSuggested({ typicalAgeMonthsFrom, typicalAgeMonthsTo }, ageInMonths) {
  return (
    ageInMonths >= typicalAgeMonthsFrom - SUGGESTION_MARGIN_MONTHS &&
    ageInMonths <= typicalAgeMonthsTo + SUGGESTION_MARGIN_MONTHS
  );
}

/**
 * Sorts the ranges that contain `ageInMonths` first, then `custom` milestones, then the shortest
 * ranges, which are the likeliest to happen in a given month.
 */
export function sortSuggestions(milestones, ageInMonths) {
  const isCurrent = (milestone) => isAgeInRange(milestone, ageInMonths);
  const countMonths = (milestone) => milestone.typicalAgeMonthsTo - milestone.typicalAgeMonthsFrom;
  return [...milestones].sort(
    (first, second) =>
      isCurrent(second) - isCurrent(first) ||
      second.custom - first.custom ||
      countMonths(first) - countMonths(second),
  );
}

/** A range is hidden near and after its end, where it would imply that the child is late. */
export function isAgeRangeVisible(milestone, ageInMonths) {
  if (milestone.isLifeEvent || coversEveryAge(milestone)) return false;
  return ageInMonths <= milestone.typicalAgeMonthsTo - SUGGESTION_MARGIN_MONTHS;
}

/** Returns the record fields for the text of the custom milestone form. */
export function parseCustomMilestone({ title, infoText = '', ...ageRange }) {
  const texts = { title: normalizeLine(title), infoText: normalizeParagraphs(infoText) };
  validateRequiredText('title', texts.title);
  validateTextLength('title', texts.title, MAX_TITLE_LENGTH);
  validateTextLength('infoText', texts.infoText, MAX_BODY_LENGTH);
  return { ...texts, ...parseAgeRange(ageRange) };
}

/** Returns the `{ ageUnit, ageFrom, ageTo }` that `parseCustomMilestone` turns into this range. */
export function formatAgeRange(milestone) {
  if (coversEveryAge(milestone)) return { ageUnit: 'years', ageFrom: '', ageTo: '' };
  const { typicalAgeMonthsFrom: from, typicalAgeMonthsTo: to } = milestone;
  const isWholeYears = from % 12 === 0 && to % 12 === 11 && to > 11;
  const formatAge = (monthCount) => String(isWholeYears ? Math.floor(monthCount / 12) : monthCount);
  return {
    ageUnit: isWholeYears ? 'years' : 'months',
    ageFrom: formatAge(from),
    ageTo: to >= MAX_AGE_MONTHS ? '' : formatAge(to),
  };
}

function coversEveryAge({ typicalAgeMonthsFrom, typicalAgeMonthsTo }) {
  return typicalAgeMonthsFrom === 0 && typicalAgeMonthsTo >= MAX_AGE_MONTHS;
}

function parseAgeRange({ ageUnit = 'years', ageFrom = '', ageTo = '' }) {
  const from = parseAgeInMonths('ageFrom', ageFrom, ageUnit) ?? 0;
  const enteredTo = parseAgeInMonths('ageTo', ageTo, ageUnit) ?? MAX_AGE_MONTHS;
  // "To 3 years" includes every month in which the child is 3.
  const to = ageUnit === 'years' && enteredTo % 12 === 0 ? enteredTo + 11 : enteredTo;
  if (to < from) throw createAgeError('ageTo', 'order', `${ageTo} is less than ageFrom ${ageFrom}`);
  return { typicalAgeMonthsFrom: from, typicalAgeMonthsTo: to };
}

/** Returns null for blank `text`. Accepts a decimal point or a decimal comma. */
function parseAgeInMonths(field, text, ageUnit) {
  const numberText = text.trim().replace(',', '.');
  if (numberText === '') return null;
  if (!/^(\d+\.?|\d*\.\d+)$/.test(numberText)) {
    throw createAgeError(field, 'format', 'is not a number');
  }
  const monthCount = Math.round(Number(numberText) * (ageUnit === 'years' ? 12 : 1));
  if (monthCount <= MAX_AGE_MONTHS) return monthCount;
  throw createAgeError(field, 'maximum', `${monthCount} exceeds ${MAX_AGE_MONTHS} months`);
}

function createAgeError(field, reason, description) {
  return new AppError('age_invalid', `${field} ${description}`, { field, reason });
}
