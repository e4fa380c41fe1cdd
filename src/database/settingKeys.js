// Every key of the table `settings`, with its default. Released databases hold these names.

const PREFERENCES = {
  language: null, // null follows the device.
  colorScheme: null, // `light` or `dark`; null follows the system.
  paperSize: null, // A key of PAPER_SIZES; null follows the device's region.
  selectedChildId: null, // null selects the first child.
  isAppLockEnabled: false,
  areQuestionsHidden: false, // Hides the Timeline's question and interview cards.
  allowsMeteredTransfers: false, // Lets videos and originals use a metered network.
  evictsOriginals: false, // Deletes the user's own originals once the server has them.
  // Whether each type of notification is on, and the time of the weekly question.
  reminders: { question: false, letter: false, news: false, weekdayIndex: 6, hour: 20 },
};

const SESSION = {
  account: null, // `{ id, email, displayName }` while signed in.
  lastAccountId: null, // The account of the latest sign-in. A sign-out keeps it.
  expiredSessionEmail: null, // Set from a rejected token until the next sign-in.
  accountLanguage: null, // The language in which the server writes the account's email.
  entitlement: null, // The server's latest `{ plan, period, expiresAt }`, with `lastVerifiedAt`.
  pendingInviteCode: null, // A code that was typed before signing in.
};

const SYNC_STATE = {
  isSyncEnabled: false,
  isSyncPaused: false, // Sync resumes at the next sign-in of `journalAccountId`.
  journalAccountId: null, // The account that the journal syncs with. A sign-out keeps it.
  lastSyncedAt: null, // The end of the latest successful run.
  lastFullySyncedAt: null, // The end of the latest run that left no pending change.
  serverEpoch: null, // Identifies the server's history, and changes with a rollback.
  restorePoints: [], // The server's list of the rollbacks that led to `serverEpoch`.
  formerSyncStates: {}, // `{ serverEpoch, cursors }` by the ID of each previous account.
  accountChange: null, // The new account's former sync state, until its first complete pull.
  remainingQuotas: null, // The latest quotas, while a change has the error `quota_exceeded`.
  missingFilesVersion: null, // The version of the server's list of missing files last processed.
  serverMissingKeys: [], // The remote keys in that list.
  approvedVideoKeys: [], // Remote keys of the queued videos that may use a metered network.
};

// Each lets the next start continue work that a terminated process left unfinished.
const CHECKPOINTS = {
  pickerDraftId: null, // The draft whose system picker is open.
  pickerCachedUris: null, // The picker's cached photos before the camera opened.
  partlyPulledChildIds: [], // The children whose pull is incomplete.
  lastSavedExportPart: null, // `{ plan, partNumber, partCount }` of an unfinished export.
  lastVerifiedPath: '', // File verification continues after this media path.
  lastCleanedVideoPath: '', // Video cleaning continues after this media path.
};

// These decide whether a notice is shown again.
const DISMISSALS = {
  lastExportedAt: null, // The latest backup file that the user has saved or restored.
  backupReminderDismissedAt: null,
  isOnThisDayOfferDismissed: false,
  acknowledgedLostKeys: [], // The `serverMissingKeys` that the user has been told about.
  videoWarnings: {}, // `{ isRead }` by the path of each video that could not be cleaned.
};

// The key of a child's setting is one of these prefixes, followed by the child's ID.
const CHILD_PREFIXES = {
  'questionSwapCount:': 0, // How often the user has asked for another question.
  'dismissedInterviewAge:': null, // The age in years whose interview is hidden.
  'memoryIdsMarkedPrivate.': [], // The memories that an unfinished first invite made private.
};

const GROUPS = [PREFERENCES, SESSION, SYNC_STATE, CHECKPOINTS, DISMISSALS, CHILD_PREFIXES];
const DEFAULT_VALUES = new Map(GROUPS.flatMap(Object.entries));

export function assertKeyDeclared(key) {
  if (DEFAULT_VALUES.has(stripChildId(key))) return;
  throw new RangeError(`key ${key} is not a declared setting`);
}

/** The result is shared between calls, so it must not be mutated. */
export function getDefaultValue(key) {
  return DEFAULT_VALUES.get(stripChildId(key));
}

function stripChildId(key) {
  return key.replace(/([:.]).+/, '$1');
}
