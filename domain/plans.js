import { AppError } from './errors.js';
import { filterMediaByType } from './media/media.js';

export const PLAN_LIMITS = {
  free: { children: 1, photos: 1, videoDurationSec: 20, voiceMemories: 3, members: 1 },
  premium: { children: 10, photos: 20, videoDurationSec: 180, voiceMemories: 100, members: 10 },
};

/** Store product IDs by subscription period. */
export const PRODUCT_IDS = {
  monthly: 'app.minnebo.premium.monthly',
  annual: 'app.minnebo.premium.annual',
};

// Recorders overshoot their maximum duration.
export const DURATION_TOLERANCE_SEC = 1;

/** A child has Premium if any of its `owners` has. */
export function combineOwnerPlans(owners) {
  return owners.some(({ plan }) => plan === 'premium') ? 'premium' : 'free';
}

/**
 * Throws when `value` exceeds `PLAN_LIMITS[plan][limit]`: `premium_required` if Premium allows the
 * value, and `limit_exceeded` if no plan does.
 */
export function assertWithinLimit(plan, limit, value, tolerance = 0) {
  if (value <= PLAN_LIMITS[plan][limit] + tolerance) return;
  const isAllowedByPremium = value <= PLAN_LIMITS.premium[limit] + tolerance;
  const maximum = isAllowedByPremium ? PLAN_LIMITS[plan][limit] : PLAN_LIMITS.premium[limit];
  throw new AppError(
    isAllowedByPremium ? 'premium_required' : 'limit_exceeded',
    `${limit} ${value} exceeds the maximum ${maximum}`,
    { reason: limit, maximum },
  );
}

export function assertVideoDuration(plan, durationSec) {
  assertWithinLimit(plan, 'videoDurationSec', durationSec, DURATION_TOLERANCE_SEC);
}

/** `feature` is occasions, onThisDay, customMilestones, recaps, yearbooks or letters. */
export function assertPremiumFeature(plan, feature) {
  if (plan === 'premium') return;
  throw new AppError('premium_required', `feature ${feature} is not part of plan ${plan}`, {
    reason: feature,
  });
}

/**
 * Checks only what `memory` adds to `savedMemory` (null for a new memory), so that content saved
 * under Premium stays editable after a lapse. `voiceMemoryCount` counts the child's saved memories
 * that contain audio.
 */
export function assertMemoryWithinPlan({ plan, memory, savedMemory, voiceMemoryCount }) {
  const savedMedia = savedMemory?.media ?? [];
  const addedMedia = memory.media.filter((item) => !savedMedia.some(({ id }) => id === item.id));

  if (memory.kind === 'occasion' && (savedMemory?.kind !== 'occasion' || addedMedia.length > 0)) {
    assertPremiumFeature(plan, 'occasions');
  }
  if (filterMediaByType(addedMedia, 'photo').length > 0) {
    assertWithinLimit(plan, 'photos', filterMediaByType(memory.media, 'photo').length);
  }
  for (const video of filterMediaByType(addedMedia, 'video')) {
    assertVideoDuration(plan, video.durationSec);
  }
  const hadAudio = filterMediaByType(savedMedia, 'audio').length > 0;
  if (!hadAudio && filterMediaByType(addedMedia, 'audio').length > 0) {
    assertWithinLimit(plan, 'voiceMemories', voiceMemoryCount + 1);
  }
}
