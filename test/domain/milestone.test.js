import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  formatAgeRange,
  isAgeRangeVisible,
  isMilestoneSuggested,
  parseCustomMilestone,
} from '@minnebo/domain/milestones/milestone.js';
import { STANDARD_MILESTONES } from '@minnebo/domain/milestones/standardMilestones.js';
import { idSchema } from '@minnebo/domain/records/fields.js';

function findMilestone(standardKey) {
  return STANDARD_MILESTONES.find((milestone) => milestone.standardKey === standardKey);
}

function parseRange(input) {
  const milestone = parseCustomMilestone({ title: 'Tent', ...input });
  return [milestone.typicalAgeMonthsFrom, milestone.typicalAgeMonthsTo];
}

describe('STANDARD_MILESTONES', () => {
  test('has 52 distinct IDs that a memory can store', () => {
    assert.equal(new Set(STANDARD_MILESTONES.map(({ id }) => idSchema.parse(id))).size, 52);
  });

  // Saved memories refer to these IDs. Update the checksum only for an added milestone.
  test('keeps the ID of every standardKey', () => {
    const pairs = STANDARD_MILESTONES.map(({ id, standardKey }) => `${standardKey}=${id}`).sort();

    assert.equal(
      createHash('md5').update(pairs.join()).digest('hex'),
      '11f931ab735650122981067619002b28',
    );
  });

  test('suggests a milestone in every month from birth through age 18', () => {
    const agesWithoutSuggestion = [...Array(228).keys()].filter(
      (ageInMonths) =>
        !STANDARD_MILESTONES.some((milestone) => isMilestoneSuggested(milestone, ageInMonths)),
    );

    assert.deepEqual(agesWithoutSuggestion, []);
  });
});

describe('isMilestoneSuggested for 8 to 18 months', () => {
  for (const [ageInMonths, expected] of [
    [5, false],
    [6, true],
    [20, true],
    [21, false],
  ]) {
    test(`is ${expected} at ${ageInMonths} months`, () => {
      assert.equal(isMilestoneSuggested(findMilestone('firstSteps'), ageInMonths), expected);
    });
  }
});

describe('isAgeRangeVisible', () => {
  for (const [standardKey, ageInMonths, expected] of [
    ['firstSteps', 16, true],
    ['firstSteps', 17, false],
    ['ridesBike', 48, false],
  ]) {
    test(`is ${expected} for ${standardKey} at ${ageInMonths} months`, () => {
      assert.equal(isAgeRangeVisible(findMilestone(standardKey), ageInMonths), expected);
    });
  }
});

describe('parseCustomMilestone', () => {
  test('normalizes the title', () => {
    assert.equal(parseCustomMilestone({ title: '  Natt i  ta\u0308lt ' }).title, 'Natt i tält');
  });

  for (const [ageUnit, ageFrom, ageTo, expected] of [
    ['years', '', '', [0, 227]],
    ['years', '3', '3', [36, 47]],
    ['years', ' 1,5 ', '2.5', [18, 30]],
    ['years', '', '18', [0, 227]],
    ['months', '6', '', [6, 227]],
    ['months', '06', '12', [6, 12]],
  ]) {
    test(`parses "${ageFrom}" to "${ageTo}" ${ageUnit}`, () => {
      assert.deepEqual(parseRange({ ageUnit, ageFrom, ageTo }), expected);
    });
  }

  for (const [description, input, code] of [
    ['a blank title', { title: ' ' }, 'title_required'],
    ['a title of 81 characters', { title: 'a'.repeat(81) }, 'text_too_long'],
    ['an infoText of 5001 characters', { infoText: 'a'.repeat(5001) }, 'text_too_long'],
  ]) {
    test(`rejects ${description}`, () => {
      assert.throws(() => parseRange(input), { code });
    });
  }

  for (const [input, field, reason] of [
    [{ ageFrom: 'two' }, 'ageFrom', 'format'],
    [{ ageFrom: '-1' }, 'ageFrom', 'format'],
    [{ ageTo: '19' }, 'ageTo', 'maximum'],
    [{ ageFrom: '3', ageTo: '2' }, 'ageTo', 'order'],
  ]) {
    test(`rejects ${JSON.stringify(input)} with reason ${reason}`, () => {
      assert.throws(() => parseRange(input), { code: 'age_invalid', details: { field, reason } });
    });
  }
});

test('formatAgeRange returns input that parses to the same range', () => {
  for (let from = 0; from <= 227; from += 1) {
    for (let to = from; to <= 227; to += 1) {
      const input = formatAgeRange({ typicalAgeMonthsFrom: from, typicalAgeMonthsTo: to });
      assert.deepEqual(parseRange(input), [from, to]);
    }
  }
});
