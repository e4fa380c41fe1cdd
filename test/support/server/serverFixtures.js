import { randomUUID } from 'node:crypto';
import { addDays } from '@minnebo/domain/calendarDate.js';
import { getWeekRange } from '@minnebo/domain/recaps/recapPeriod.js';

export const TIMESTAMP = '2026-01-02T10:00:00.000Z';
export const SERVER_NOW = '2026-06-15T09:00:00.000Z';

function buildCreation(type, data, id = randomUUID()) {
  return { changeId: randomUUID(), operation: 'put', type, id, baseRevision: 0, data };
}

/** Returns a change to a stored `record`, with `fields` merged into its data. */
export function buildChange(operation, { type, id, revision, data }, fields = {}) {
  const change = { changeId: randomUUID(), operation, type, id, baseRevision: revision };
  return operation === 'delete' ? change : { ...change, data: { ...data, ...fields } };
}

export function buildChild(childId, fields = {}) {
  const data = { name: 'Mira', birthDate: '2025-03-14', createdAt: TIMESTAMP, media: [] };
  return buildCreation('child', { ...data, ...fields }, childId);
}

export function buildMemory(childId, fields = {}) {
  return buildCreation('memory', {
    childId,
    kind: 'text',
    date: '2026-01-02',
    title: 'First snow',
    titleSuggested: false,
    body: 'She tasted it.',
    isPrivate: false,
    milestoneId: null,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    media: [],
    ...fields,
  });
}

export function buildComment(memory, fields = {}) {
  const { data } = buildReaction(memory);
  return buildCreation('comment', { ...data, body: 'What a smile!', ...fields });
}

export function buildReaction({ id, data: { childId } }) {
  return buildCreation('reaction', { childId, memoryId: id, createdAt: TIMESTAMP });
}

export function buildRecap(childId, fields = {}) {
  return buildCreation('recap', {
    childId,
    period: 'week',
    start: '2025-12-29',
    end: '2026-01-04',
    story: 'A week of snow.',
    memoryIds: [],
    sentAt: TIMESTAMP,
    ...fields,
  });
}

/** Returns recaps of consecutive weeks, because the shared scope holds one per period. */
export function buildRecaps(childId, recapCount, fields) {
  return Array.from({ length: recapCount }, (_, weekIndex) =>
    buildRecap(childId, { ...getWeekRange(addDays('2025-12-29', 7 * weekIndex)), ...fields }),
  );
}

export function buildLetter(childId) {
  return buildCreation('letter', {
    childId,
    unlockDate: '2043-03-14',
    createdAt: TIMESTAMP,
    ciphertext: 'Y2lwaGVydGV4dA==',
    key: 'a2V5',
  });
}

export function buildPhotoItem(remoteKey, thumbnailKey = null) {
  return {
    id: randomUUID(),
    type: 'photo',
    remoteKey,
    thumbnailKey,
    contentType: 'image/jpeg',
    bytes: 10,
    width: 4,
    height: 3,
    durationSec: null,
  };
}

export function buildReport(fields = {}) {
  return {
    id: randomUUID(),
    memoryId: randomUUID(),
    reason: 'wrong',
    note: 'This is another child.',
    content: { title: 'First snow', body: 'She tasted it.' },
    ...fields,
  };
}
