import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  assertMemoryWithinPlan,
  assertPremiumFeature,
  assertWithinLimit,
} from '@minnebo/domain/plans.js';
import { buildMediaItem, buildMediaItems } from './mediaItems.js';

function buildSave(overrides) {
  return { plan: 'free', savedMemory: null, voiceMemoryCount: 0, ...overrides };
}

function buildVideoMemory(durationSec) {
  return { kind: 'video', media: [buildMediaItem('video', { durationSec })] };
}

for (const [limit, freeMaximum, premiumMaximum] of [
  ['children', 1, 10],
  ['photos', 1, 20],
  ['videoDurationSec', 20, 180],
  ['voiceMemories', 3, 100],
  ['members', 1, 10],
]) {
  describe(`the ${limit} limit`, () => {
    test(`allows ${freeMaximum} on the free plan`, () => {
      assert.doesNotThrow(() => assertWithinLimit('free', limit, freeMaximum));
    });

    test(`requires Premium above ${freeMaximum}`, () => {
      assert.throws(() => assertWithinLimit('free', limit, freeMaximum + 1), {
        code: 'premium_required',
        details: { reason: limit, maximum: freeMaximum },
      });
    });

    test(`allows ${premiumMaximum} on Premium`, () => {
      assert.doesNotThrow(() => assertWithinLimit('premium', limit, premiumMaximum));
    });

    for (const plan of ['free', 'premium']) {
      test(`offers no upgrade above ${premiumMaximum} on plan ${plan}`, () => {
        assert.throws(() => assertWithinLimit(plan, limit, premiumMaximum + 1), {
          code: 'limit_exceeded',
          details: { reason: limit, maximum: premiumMaximum },
        });
      });
    }
  });
}

describe('assertPremiumFeature', () => {
  test('accepts Premium', () => {
    assert.doesNotThrow(() => assertPremiumFeature('premium', 'letters'));
  });

  test('names the feature that the free plan lacks', () => {
    assert.throws(() => assertPremiumFeature('free', 'letters'), {
      code: 'premium_required',
      details: { reason: 'letters' },
    });
  });
});

describe('a new memory', () => {
  for (const [plan, durationSec] of [
    ['free', 20.03],
    ['free', 21],
    ['premium', 181],
  ]) {
    test(`can hold a video of ${durationSec} s on plan ${plan}`, () => {
      const save = buildSave({ plan, memory: buildVideoMemory(durationSec) });

      assert.doesNotThrow(() => assertMemoryWithinPlan(save));
    });
  }

  for (const [plan, durationSec, code] of [
    ['free', 21.01, 'premium_required'],
    ['free', 33, 'premium_required'],
    ['free', 182, 'limit_exceeded'],
    ['premium', 182, 'limit_exceeded'],
  ]) {
    test(`fails with ${code} for a video of ${durationSec} s on plan ${plan}`, () => {
      const save = buildSave({ plan, memory: buildVideoMemory(durationSec) });

      assert.throws(() => assertMemoryWithinPlan(save), { code });
    });
  }

  test('needs Premium for a second photo', () => {
    const save = buildSave({ memory: { kind: 'photo', media: buildMediaItems('photo', 2) } });

    assert.throws(() => assertMemoryWithinPlan(save), {
      details: { reason: 'photos', maximum: 1 },
    });
  });

  test('needs Premium to be an occasion', () => {
    const save = buildSave({ memory: { kind: 'occasion', media: buildMediaItems('photo', 1) } });

    assert.throws(() => assertMemoryWithinPlan(save), { details: { reason: 'occasions' } });
  });

  test('can be the third voice memory on the free plan', () => {
    const memory = { kind: 'voice', media: buildMediaItems('audio', 1) };

    assert.doesNotThrow(() => assertMemoryWithinPlan(buildSave({ memory, voiceMemoryCount: 2 })));
  });

  for (const kind of ['voice', 'milestone']) {
    test(`of kind ${kind} needs Premium to be the fourth with audio`, () => {
      const memory = { kind, media: buildMediaItems('audio', 1) };

      assert.throws(() => assertMemoryWithinPlan(buildSave({ memory, voiceMemoryCount: 3 })), {
        details: { reason: 'voiceMemories', maximum: 3 },
      });
    });
  }
});

describe('a saved memory after a lapse', () => {
  for (const savedMemory of [
    { kind: 'photo', media: buildMediaItems('photo', 3) },
    { kind: 'occasion', media: buildMediaItems('video', 2) },
    { kind: 'voice', media: buildMediaItems('audio', 1) },
    buildVideoMemory(120),
  ]) {
    test(`of kind ${savedMemory.kind} stays editable above the free limits`, () => {
      const save = buildSave({ memory: savedMemory, savedMemory, voiceMemoryCount: 50 });

      assert.doesNotThrow(() => assertMemoryWithinPlan(save));
    });
  }

  test('can lose a photo', () => {
    const savedMemory = { kind: 'photo', media: buildMediaItems('photo', 3) };
    const memory = { kind: 'photo', media: savedMemory.media.slice(1) };

    assert.doesNotThrow(() => assertMemoryWithinPlan(buildSave({ memory, savedMemory })));
  });

  test('can replace its recording when the voice quota is used up', () => {
    const savedMemory = { kind: 'voice', media: buildMediaItems('audio', 1) };
    const memory = { kind: 'voice', media: buildMediaItems('audio', 1) };
    const save = buildSave({ memory, savedMemory, voiceMemoryCount: 50 });

    assert.doesNotThrow(() => assertMemoryWithinPlan(save));
  });

  for (const [kind, addedType] of [
    ['photo', 'photo'],
    ['occasion', 'video'],
  ]) {
    test(`of kind ${kind} cannot gain a ${addedType}`, () => {
      const savedMemory = { kind, media: buildMediaItems('photo', 3) };
      const memory = { kind, media: [...savedMemory.media, buildMediaItem(addedType)] };

      assert.throws(() => assertMemoryWithinPlan(buildSave({ memory, savedMemory })), {
        code: 'premium_required',
      });
    });
  }
});
