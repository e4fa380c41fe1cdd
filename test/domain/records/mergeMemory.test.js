import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { hasSameContent, mergeMemory } from '@minnebo/domain/records/memory.js';
import fc from 'fast-check';
import { assertProperty } from '../properties.js';

const EARLIER_TIME = '2025-09-03T10:00:00.000Z';
const LATER_TIME = '2025-09-03T11:00:00.000Z';
const BASE = {
  kind: 'photo',
  date: '2025-09-01',
  title: 'Suggested title',
  titleSuggested: true,
  body: 'base',
  isPrivate: false,
  deletedAt: null,
  media: buildMedia('a', 'b'),
};

function buildMedia(...ids) {
  return ids.map((id) => ({ id }));
}

function mergeChanges(localChanges, remoteChanges, base = BASE) {
  return mergeMemory({
    base,
    local: { ...BASE, ...localChanges },
    remote: { ...BASE, ...remoteChanges },
  });
}

describe('fields', () => {
  test('changes to different fields are both kept', () => {
    const { data: memory } = mergeChanges({ body: 'local' }, { date: '2025-09-02' });

    assert.deepEqual([memory.body, memory.date], ['local', '2025-09-02']);
  });

  test('titleSuggested follows the side whose title is kept', () => {
    const { data: memory } = mergeChanges({ title: 'local', titleSuggested: false }, {});

    assert.equal(memory.titleSuggested, false);
  });

  test('the remote value is kept when both sides changed a field', () => {
    assert.equal(mergeChanges({ body: 'local' }, { body: 'remote' }).data.body, 'remote');
  });

  test("media gets both sides' additions and removals", () => {
    const { data: memory } = mergeChanges(
      { media: buildMedia('a', 'c') },
      { media: buildMedia('b', 'd') },
    );

    assert.deepEqual(memory.media, buildMedia('d', 'c'));
  });
});

describe('hasConflictCopy', () => {
  for (const [description, localChanges, remoteChanges, expected] of [
    ['different titles', { title: 'local' }, { title: 'remote' }, true],
    ['different bodies', { body: 'local' }, { body: 'remote' }, true],
    ['equal edits', { body: 'same' }, { body: 'same' }, false],
    ['different dates', { date: '2025-09-02' }, { date: '2025-09-03' }, false],
    ['different media', { media: buildMedia('c') }, { media: buildMedia('d') }, false],
  ]) {
    test(`is ${expected} for ${description}`, () => {
      assert.equal(mergeChanges(localChanges, remoteChanges).conflictCopy !== null, expected);
    });
  }

  test('is true for different media without a base', () => {
    assert.equal(mergeChanges({ media: buildMedia('c') }, {}, null).conflictCopy !== null, true);
  });

  test('is true whenever the merge drops a local body edit', () => {
    const remoteBodyArbitrary = fc.constantFrom('base', 'local', 'remote');

    assertProperty(remoteBodyArbitrary, fc.constantFrom(BASE, null), (body, base) => {
      const { data: memory, conflictCopy } = mergeChanges({ body: 'local' }, { body }, base);

      assert.equal(conflictCopy !== null, memory.body !== 'local');
    });
  });
});

describe('visibility', () => {
  for (const [description, localChanges, remoteChanges, isPrivate, deletedAt] of [
    ['local privacy and a remote edit', { isPrivate: true }, { body: 'remote' }, true, null],
    ['a local edit and remote privacy', { body: 'local' }, { isPrivate: true }, true, null],
    ['a local deletion', { deletedAt: EARLIER_TIME }, {}, false, EARLIER_TIME],
    ['a deletion and privacy', { deletedAt: EARLIER_TIME }, { isPrivate: true }, true, null],
    ['a deletion and a remote edit', { deletedAt: LATER_TIME }, { body: 'remote' }, true, null],
    ['an edit and a remote deletion', { body: 'local' }, { deletedAt: LATER_TIME }, true, null],
    ['two deletions', { deletedAt: LATER_TIME }, { deletedAt: EARLIER_TIME }, true, LATER_TIME],
  ]) {
    test(`is isPrivate ${isPrivate} and deletedAt ${deletedAt} after ${description}`, () => {
      const { data: memory } = mergeChanges(localChanges, remoteChanges);

      assert.deepEqual([memory.isPrivate, memory.deletedAt], [isPrivate, deletedAt]);
    });
  }

  test('is private when the sides differ without a base', () => {
    assert.equal(mergeChanges({ isPrivate: true }, {}, null).data.isPrivate, true);
  });
});

for (const [field, value, expected] of [
  ['date', '2025-09-02', true],
  ['title', 'other', false],
  ['body', 'other', false],
  ['media', buildMedia('a'), false],
]) {
  test(`hasSameContent returns ${expected} when ${field} differs`, () => {
    assert.equal(hasSameContent(BASE, { ...BASE, [field]: value }), expected);
  });
}

test('the photos above the limit go to a conflict copy', () => {
  const media = buildMedia(...Array.from({ length: 19 }, (_, index) => `base${index}`));
  const buildVersion = (...ids) => ({
    ...BASE,
    media: [...media, ...buildMedia(...ids)].map((item) => ({ ...item, type: 'photo' })),
  });

  const { data, conflictCopy } = mergeChanges(
    buildVersion('local'),
    buildVersion('remote'),
    buildVersion(),
  );

  assert.deepEqual(data.media, buildVersion('remote').media);
  assert.deepEqual(conflictCopy.media, [{ id: 'local', type: 'photo' }]);
});
