import { ADULT_AGE_YEARS, getAgeInYears } from '@minnebo/domain/age.js';
import { addMonths, countDaysBetween, getLocalDate } from '@minnebo/domain/calendarDate.js';
import { AppError } from '@minnebo/domain/errors.js';
import {
  getInterviewAge,
  getQuestionGroup,
  INTERVIEW_QUESTION_KEYS,
  isInterviewPeriod,
} from '@minnebo/domain/questions.js';
import { selectAnswers, selectLastSaveTimestamp } from '../database/questions.js';
import ageQuestions from '../i18n/locales/en/ageQuestions.js';
import { authorizeChild, getChild, isChildActionAllowed } from './common/access.js';
import { getSetting, updateSettings } from './settings.js';

const MIN_INACTIVE_DAY_COUNT = 3;
// An age group spans up to three years, in which an answer changes.
const REPEAT_INTERVAL_MONTHS = 12;

/** Returns what the Timeline offers on `today`: `interview`, `question` or null. */
export async function getDueQuestionType(context, { childId, today }) {
  const child = await getChild(context, childId);
  if (!isChildActionAllowed(child, 'child.write')) return null;
  if (await getSetting(context, 'areQuestionsHidden')) return null;
  if (await isInterviewDue(context, child, today)) return 'interview';
  return (await isQuestionDue(context, child, today)) ? 'question' : null;
}

/**
 * Returns the key of an unanswered question for the child's age, or of any if all are answered. It
 * changes each week, and with each `swapQuestion`.
 */
export async function getQuestionKey(context, { childId, today }) {
  const child = await authorizeChild(context, childId, 'child.write');
  const unansweredKeys = await listUnansweredKeys(context, child, today);
  const keys = unansweredKeys.length > 0 ? unansweredKeys : listQuestionKeys(child, today);
  const weekCount = Math.floor(countDaysBetween(child.birthDate, today) / 7);
  return keys.at((weekCount + (await getSwapCount(context, childId))) % keys.length);
}

export async function swapQuestion(context, childId) {
  const swapCount = await getSwapCount(context, childId);
  await updateSettings(context, { [`questionSwapCount:${childId}`]: swapCount + 1 });
}

/**
 * Returns `{ ageInYears, questions }` for the birthday nearest to `today`. A question is
 * `{ key, answer, previousAnswer }`, and an answer is null or a memory with its `ageInYears`.
 */
export async function getInterview(context, { childId, today }) {
  const { birthDate } = await authorizeChild(context, childId, 'child.write');
  const ageInYears = getInterviewAge(birthDate, today);
  const memories = await selectAnswers(context.database, childId, INTERVIEW_QUESTION_KEYS);
  const questions = INTERVIEW_QUESTION_KEYS.map((key) => {
    const answers = memories
      .filter(({ questionKey }) => questionKey === key)
      .map((memory) => ({ ...memory, ageInYears: getInterviewAge(birthDate, memory.date) }));
    return {
      key,
      answer: answers.find((answer) => answer.ageInYears === ageInYears) ?? null,
      previousAnswer: answers.find((answer) => answer.ageInYears < ageInYears) ?? null,
    };
  });
  return { ageInYears, questions };
}

/** Returns the fields of a new memory that answers `questionKey`, which can come from a link. */
export function getAnswerFields(questionKey) {
  if (INTERVIEW_QUESTION_KEYS.includes(questionKey)) return { kind: 'quote', questionKey };
  const ageQuestionKeys = Object.keys(ageQuestions).flatMap(listGroupKeys);
  if (ageQuestionKeys.includes(questionKey)) return { kind: 'text', questionKey };
  throw new AppError('not_found', `questionKey ${questionKey} does not exist`);
}

/** Hides the interview until the next birthday. */
export function dismissInterview(context, { childId, ageInYears }) {
  return updateSettings(context, { [`dismissedInterviewAge:${childId}`]: ageInYears });
}

async function isInterviewDue(context, { id: childId, birthDate }, today) {
  if (!isInterviewPeriod(birthDate, today)) return false;
  const { ageInYears, questions } = await getInterview(context, { childId, today });
  const dismissedAge = await getSetting(context, `dismissedInterviewAge:${childId}`);
  return dismissedAge !== ageInYears && questions.some(({ answer }) => !answer);
}

async function isQuestionDue(context, child, today) {
  if (getAgeInYears(child.birthDate, today) > ADULT_AGE_YEARS) return false;
  const savedAt = await selectLastSaveTimestamp(context.database, child.id);
  // An empty Timeline has its own prompt.
  if (!savedAt) return false;
  if (countDaysBetween(getLocalDate(savedAt), today) < MIN_INACTIVE_DAY_COUNT) return false;
  return (await listUnansweredKeys(context, child, today)).length > 0;
}

function listQuestionKeys({ birthDate }, today) {
  return listGroupKeys(getQuestionGroup(birthDate, today));
}

function listGroupKeys(group) {
  return Object.keys(ageQuestions[group]).map((name) => `${group}.${name}`);
}

async function listUnansweredKeys({ database }, child, today) {
  const keys = listQuestionKeys(child, today);
  const answers = await selectAnswers(database, child.id, keys);
  const repeatDate = addMonths(today, -REPEAT_INTERVAL_MONTHS);
  return keys.filter(
    (key) => !answers.some(({ questionKey, date }) => questionKey === key && date > repeatDate),
  );
}

function getSwapCount(context, childId) {
  return getSetting(context, `questionSwapCount:${childId}`);
}
