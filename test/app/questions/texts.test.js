import { addMonths } from '@minnebo/domain/calendarDate.js';
import { getQuestionGroup, INTERVIEW_QUESTION_KEYS } from '@minnebo/domain/questions.js';
import { i18n } from '../../../src/i18n/index.js';
import ageQuestions from '../../../src/i18n/locales/en/ageQuestions.js';

const KEYS = Object.entries(ageQuestions)
  .flatMap(([group, texts]) => Object.keys(texts).map((name) => `${group}.${name}`))
  .concat(INTERVIEW_QUESTION_KEYS);

test('every age from birth to 18 has at least 12 questions', () => {
  const questionCounts = Array.from({ length: 19 * 12 }, (_, ageInMonths) => {
    const group = getQuestionGroup('2020-01-01', addMonths('2020-01-01', ageInMonths));
    return Object.keys(ageQuestions[group]).length;
  });

  expect(Math.min(...questionCounts)).toBe(12);
});

describe.each([
  ['en', /\b(yet|already|should|behind|normal|finally|other (children|kids|babies))\b/i],
  ['sv', /(^| )(ännu|redan|borde|normalt?|äntligen|jämnåriga|andra barn)\b| än\?/i],
])('in %s', (language, pressurePattern) => {
  const t = i18n.getFixedT(language);
  const texts = KEYS.map((key) => t(`questionTexts.${key}`, { name: 'Anna-Karolina' }));

  test('there are 155 different questions', () => {
    expect(new Set(texts.filter((text) => text.endsWith('?'))).size).toBe(155);
  });

  test('each fits in a title', () => {
    expect(texts.filter((text) => text.length > 80)).toEqual([]);
  });

  test('none has a word that compares or hurries', () => {
    expect(texts.filter((text) => pressurePattern.test(text))).toEqual([]);
  });

  test('none assumes a gender', () => {
    expect(texts.filter((text) => / (s?he|his|her|han|hon|hans|hennes) /.test(text))).toEqual([]);
  });
});
