import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { mergeYearbook } from '@minnebo/domain/records/yearbook.js';

describe('recap', () => {
  const buildGenerated = (story, ...memoryIds) => ({
    story,
    isStoryEdited: false,
    memoryIds,
    sentAt: null,
  });
  const buildEdited = (story, ...memoryIds) => ({
    story,
    isStoryEdited: true,
    memoryIds,
    sentAt: null,
  });
  const base = buildGenerated('Base', 'a');

  for (const [title, local, remote, expected] of [
    [
      'keeps the remote one of two generated stories',
      buildGenerated('Local', 'b'),
      buildGenerated('Remote', 'c'),
      buildGenerated('Remote', 'c'),
    ],
    [
      'keeps a local edit with its memoryIds',
      buildEdited('Local', 'a'),
      buildGenerated('Remote', 'c'),
      buildEdited('Local', 'a'),
    ],
    [
      'keeps a remote edit with its memoryIds',
      buildGenerated('Local', 'b'),
      buildEdited('Remote', 'a'),
      buildEdited('Remote', 'a'),
    ],
    [
      'keeps two edited stories and all their memoryIds',
      buildEdited('Local', 'a', 'b'),
      buildEdited('Remote', 'a'),
      buildEdited('Remote\n\nLocal', 'a', 'b'),
    ],
    [
      'does not repeat a story that the other contains',
      buildEdited('One. Two.', 'a'),
      buildEdited('One.', 'a'),
      buildEdited('One. Two.', 'a'),
    ],
  ]) {
    test(title, () => {
      assert.deepEqual(RECORD_TYPES.recap.merge({ base, local, remote }).data, expected);
    });
  }

  test('stays sent when it was sent again before its withdrawal was pulled', () => {
    const sentBase = { ...base, sentAt: '2026-06-15T10:00:00.000Z' };
    const local = { ...buildGenerated('New', 'b'), sentAt: '2026-06-16T10:00:00.000Z' };

    assert.deepEqual(RECORD_TYPES.recap.merge({ base: sentBase, local, remote: base }).data, local);
  });

  for (const hiddenSide of ['local', 'remote']) {
    test(`stays hidden without a base when the ${hiddenSide} side has hidden it`, () => {
      const sent = { ...base, sentAt: '2026-06-15T10:00:00.000Z' };
      const versions = { base: null, local: sent, remote: sent, [hiddenSide]: base };

      assert.equal(RECORD_TYPES.recap.merge(versions).data.sentAt, null);
    });
  }

  test('replaces an edited story that only one side has regenerated', () => {
    const edited = buildEdited('Edited', 'a', 'b');
    const local = buildGenerated('New', 'a');

    assert.deepEqual(RECORD_TYPES.recap.merge({ base: edited, local, remote: edited }).data, local);
  });
});

describe('yearbook', () => {
  function buildYearbook(chapterFields, fields) {
    const chapter = { month: 1, text: '', isTextEdited: false, photoIds: [], ...chapterFields };
    return {
      coverTitle: '',
      isCoverTitleEdited: false,
      coverPhotoId: null,
      chapters: [chapter],
      ...fields,
    };
  }

  test('keeps two edited texts of a chapter', () => {
    const local = buildYearbook({ text: 'Local', isTextEdited: true });
    const remote = buildYearbook({ text: 'Remote', isTextEdited: true });

    assert.equal(
      mergeYearbook({ base: buildYearbook(), local, remote }).chapters[0].text,
      'Remote\n\nLocal',
    );
  });

  test('keeps chosen photos and a title over empty ones without a base', () => {
    const local = buildYearbook({ photoIds: ['a'] }, { coverPhotoId: 'b', coverTitle: 'Year one' });

    assert.deepEqual(mergeYearbook({ base: null, local, remote: buildYearbook() }), local);
  });

  test('applies the clearing of one side', () => {
    const base = buildYearbook(
      { text: 'Text', isTextEdited: true, photoIds: ['a'] },
      { coverTitle: 'Year one' },
    );

    assert.deepEqual(
      mergeYearbook({ base, local: buildYearbook(), remote: base }),
      buildYearbook(),
    );
  });
});

describe('child', () => {
  const base = { name: 'Mira', birthDate: '2025-03-14', media: [{ id: 'a' }] };

  test('takes each field from the side that changed it', () => {
    const versions = { base, local: { ...base, media: [] }, remote: { ...base, name: 'Mira Lo' } };

    assert.deepEqual(RECORD_TYPES.child.merge(versions).data, {
      name: 'Mira Lo',
      birthDate: '2025-03-14',
      media: [],
    });
  });

  test('keeps a new avatar if the other side has only hashed the old one', () => {
    const local = { ...base, media: [{ id: 'b' }] };
    const remote = { ...base, media: [{ id: 'a', checksum: '0'.repeat(32) }] };

    assert.deepEqual(RECORD_TYPES.child.merge({ base, local, remote }).data.media, [{ id: 'b' }]);
  });

  test('takes the remote value of a field that both sides changed', () => {
    const versions = {
      base,
      local: { ...base, name: 'Local' },
      remote: { ...base, name: 'Remote' },
    };

    assert.equal(RECORD_TYPES.child.merge(versions).data.name, 'Remote');
  });
});
