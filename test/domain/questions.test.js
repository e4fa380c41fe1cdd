import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getQuestionGroup, isInterviewPeriod } from '@minnebo/domain/questions.js';

for (const [today, expected] of [
  ['2020-01-02', 'newborn'],
  ['2020-02-02', 'newborn'],
  ['2020-02-03', 'infant'],
  ['2023-01-03', 'preschool'],
  ['2038-06-01', 'youngAdult'],
]) {
  test(`a child born on 2020-01-03 is in group ${expected} on ${today}`, () => {
    assert.equal(getQuestionGroup('2020-01-03', today), expected);
  });
}

for (const [title, birthDate, today, expected] of [
  ['the second birthday', '2020-01-03', '2022-01-03', false],
  ['8 days before the third', '2020-01-03', '2022-12-26', false],
  ['7 days before the third', '2020-01-03', '2022-12-27', true],
  ['30 days after it', '2020-01-03', '2023-02-02', true],
  ['31 days after it', '2020-01-03', '2023-02-03', false],
  ['the eighteenth birthday', '2020-01-03', '2038-01-03', true],
  ['the nineteenth birthday', '2020-01-03', '2039-01-03', false],
  ['a leap-day birthday in a common year', '2020-02-29', '2023-02-28', true],
]) {
  test(`isInterviewPeriod is ${expected} for ${title}`, () => {
    assert.equal(isInterviewPeriod(birthDate, today), expected);
  });
}
