import { ADULT_AGE_YEARS, getAgeInMonths, getAgeInYears, getBirthday } from './age.js';
import { addDays, addMonths, isDateInRange } from './calendarDate.js';

const FIRST_INTERVIEW_AGE_YEARS = 3;
const INTERVIEW_DAYS_BEFORE_BIRTHDAY = 7;
const INTERVIEW_DAYS_AFTER_BIRTHDAY = 30;

const AGE_GROUPS = [
  { name: 'newborn', maxAgeMonths: 0 },
  { name: 'infant', maxAgeMonths: 3 },
  { name: 'baby', maxAgeMonths: 7 },
  { name: 'olderBaby', maxAgeMonths: 11 },
  { name: 'one', maxAgeMonths: 23 },
  { name: 'two', maxAgeMonths: 35 },
  { name: 'preschool', maxAgeMonths: 59 },
  { name: 'earlySchool', maxAgeMonths: 83 },
  { name: 'school', maxAgeMonths: 119 },
  { name: 'preteen', maxAgeMonths: 155 },
  { name: 'teenager', maxAgeMonths: 191 },
  { name: 'youngAdult', maxAgeMonths: Infinity },
];

/** Memories store a key as `questionKey`, so it must never change. */
export const INTERVIEW_QUESTION_KEYS = [
  'interview.activity',
  'interview.food',
  'interview.company',
  'interview.happiness',
  'interview.future',
];

export function getQuestionGroup(birthDate, today) {
  const ageInMonths = getAgeInMonths(birthDate, today);
  return AGE_GROUPS.find(({ maxAgeMonths }) => ageInMonths <= maxAgeMonths).name;
}

/** An answer belongs to the birthday nearest to its `date`. */
export function getInterviewAge(birthDate, date) {
  return getAgeInYears(birthDate, addMonths(date, 6));
}

export function isInterviewPeriod(birthDate, today) {
  const ageInYears = getInterviewAge(birthDate, today);
  if (ageInYears < FIRST_INTERVIEW_AGE_YEARS || ageInYears > ADULT_AGE_YEARS) return false;
  const birthday = getBirthday(birthDate, ageInYears);
  return isDateInRange(today, {
    start: addDays(birthday, -INTERVIEW_DAYS_BEFORE_BIRTHDAY),
    end: addDays(birthday, INTERVIEW_DAYS_AFTER_BIRTHDAY),
  });
}
