import { addDays, addMonths } from '@minnebo/domain/calendarDate.js';
import { STANDARD_MILESTONES } from '@minnebo/domain/milestones/standardMilestones.js';
import { listDemoFeedback } from './feedback.js';
import { FIRST_YEAR_ENTRIES } from './firstYear.js';
import { SECOND_YEAR_ENTRIES } from './secondYear.js';
import { THIRD_YEAR_ENTRIES } from './thirdYear.js';

const ENTRIES = [...FIRST_YEAR_ENTRIES, ...SECOND_YEAR_ENTRIES, ...THIRD_YEAR_ENTRIES];

// media/ holds one video, with a JPEG of the same name as its thumbnail, and one recording.
const MEDIA_BY_EXTENSION = {
  jpg: { type: 'photo', contentType: 'image/jpeg', durationSec: null },
  mp4: { type: 'video', contentType: 'video/mp4', durationSec: 6 },
  m4a: { type: 'audio', contentType: 'audio/mp4', durationSec: 8 },
};

/**
 * Returns a child who is two and a half on `today`, and her memories. An entry has `[title, body]`
 * per language and names files in media/. A milestone has a `standardKey`. The other fields are
 * copied to the memory.
 */
export function buildDemoJournal({ today, language }) {
  const birthDate = addDays(addMonths(today, -30), -9);
  const memories = ENTRIES.map(({ date, en, sv, media = [], standardKey, ...fields }) => {
    const [title, body] = { en, sv }[language];
    return {
      ...fields,
      date: resolveDate(date, { birthDate, today }),
      title,
      body,
      milestoneId: findMilestoneId(standardKey),
      media: media.map(describeMediaFile),
      feedback: listDemoFeedback(en[0], language),
    };
  });
  return { child: { name: 'Mira', birthDate, avatar: describeMediaFile('avatar.jpg') }, memories };
}

/** `monthDay` keeps a memory in its season: it is that day while the child is `ageYears` old. */
function resolveDate({ ageMonths, days = 0, ageYears, monthDay, ...offset }, { birthDate, today }) {
  if (ageMonths !== undefined) return addDays(addMonths(birthDate, ageMonths), days);
  if (monthDay) {
    const birthday = addMonths(birthDate, 12 * ageYears);
    const date = `${birthday.slice(0, 4)}-${monthDay}`;
    return date >= birthday ? date : addMonths(date, 12);
  }
  const { yearsAgo = 0, daysAgo = 0 } = offset;
  return addDays(addMonths(today, -12 * yearsAgo), -daysAgo);
}

function findMilestoneId(standardKey) {
  return STANDARD_MILESTONES.find((milestone) => milestone.standardKey === standardKey)?.id ?? null;
}

function describeMediaFile(fileName) {
  return { fileName, ...MEDIA_BY_EXTENSION[fileName.split('.').at(-1)] };
}
