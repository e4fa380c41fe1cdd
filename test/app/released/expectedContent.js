import { EXPECTED, sortById } from '../../support/releasedFixtures.js';

const { child, letters, milestone, outdatedMemory, recaps, yearbook } = EXPECTED;
const { syncedMemories: synced, unsentMemories: unsent } = EXPECTED;

const UNCHANGED_SHARED_MEMORIES = [
  synced.photo,
  synced.video,
  synced.voice,
  synced.quote,
  synced.occasion,
  synced.standardMilestone,
  synced.customMilestone,
  synced.contribution,
  synced.conflictOriginal,
];
const OWNER_ONLY_MEMORIES = [
  synced.ownerPrivate,
  synced.conflictCopy,
  synced.recentlyDeleted,
  omitUpdatedAt(unsent.madePrivate),
  omitUpdatedAt(unsent.deletion),
];
const OWNER_SHARED_CHANGES = [unsent.ownerAddition, unsent.ownerEdit, unsent.unacknowledged];
const MEMBER_SHARED_CHANGES = [unsent.memberAddition, unsent.memberEdit];
// Its story is derived again, so only the opening is the released one.
const AUTOMATIC_RECAP = {
  ...recaps.unsent,
  story: expect.stringMatching(/^This week Mira had 3 moments, including/),
};

export const OWNER_CONTENT_BEFORE_SYNC = buildOwnerContent([synced.memberEdit]);
export const OWNER_CONTENT_AFTER_SYNC = buildOwnerContent(MEMBER_SHARED_CHANGES);

export const MEMBER_CONTENT_BEFORE_SYNC = buildMemberContent([
  synced.ownerEdit,
  synced.madePrivate,
  synced.deletion,
  outdatedMemory,
]);
export const MEMBER_CONTENT_AFTER_SYNC = buildMemberContent(OWNER_SHARED_CHANGES);

/** In the order of their unlock dates. */
export const LETTERS = [letters.unlocked, letters.unsent, letters.locked];

function buildOwnerContent(pulledMemories) {
  return {
    child: { ...child, role: 'owner' },
    memories: sortById([
      ...UNCHANGED_SHARED_MEMORIES,
      ...OWNER_ONLY_MEMORIES,
      ...OWNER_SHARED_CHANGES,
      ...pulledMemories,
    ]),
    recaps: [AUTOMATIC_RECAP, recaps.sent],
    milestones: [milestone],
    yearbooks: [yearbook],
  };
}

function buildMemberContent(pulledMemories) {
  return {
    child: { ...child, role: 'contributor', plan: 'premium' },
    memories: sortById([
      ...UNCHANGED_SHARED_MEMORIES,
      synced.memberPrivate,
      ...MEMBER_SHARED_CHANGES,
      ...pulledMemories,
    ]),
    recaps: [recaps.sent],
  };
}

/** A change of visibility alone does not have to carry its `updatedAt` to other devices. */
function omitUpdatedAt({ updatedAt, ...memory }) {
  return memory;
}
