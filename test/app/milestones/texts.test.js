import Ionicons from '@expo/vector-icons/Ionicons';
import { STANDARD_MILESTONES } from '@minnebo/domain/milestones/standardMilestones.js';
import { MILESTONE_ICONS } from '../../../src/components/milestones/milestoneIcons.js';
import englishTexts from '../../../src/i18n/locales/en/milestones.js';
import swedishTexts from '../../../src/i18n/locales/sv/milestones.js';

const STANDARD_KEYS = STANDARD_MILESTONES.map(({ standardKey }) => standardKey).sort();

describe.each([
  ['English', englishTexts, /\b(late|delay\w*|overdue|should|normal\w*|missed|yet|by now)\b/i],
  ['Swedish', swedishTexts, /\b(sen|sent|försen\w*|borde|bör|normal\w*|missa\w*|ännu)(?![\wåäö])/i],
])('%s texts', (language, texts, latenessPattern) => {
  test('cover every standard milestone', () => {
    expect(Object.keys(texts.standardMilestones).sort()).toEqual(STANDARD_KEYS);
  });

  test('contain no word that implies a child is late', () => {
    expect(JSON.stringify(texts).match(latenessPattern)).toBeNull();
  });
});

test('every standard milestone has an icon that exists', () => {
  expect(STANDARD_KEYS.filter((key) => !(MILESTONE_ICONS[key] in Ionicons.glyphMap))).toEqual([]);
});
