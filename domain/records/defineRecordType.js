import { mergeFields } from './threeWayMerge.js';

/** An owner writes every shared record except another owner's. */
export function isWritableAsOwner({ role, isAuthor, isAuthorOwner }) {
  return role === 'owner' && (isAuthor || !isAuthorOwner);
}

/** A viewer is read-only, also for what they wrote in an earlier role. */
export function isWritableAsAuthor({ role, isAuthor }) {
  return isAuthor && (role === 'owner' || role === 'contributor');
}

const DEFAULT_RULES = {
  /** Returns `shared`, which the family reads, or `private`, which only one account reads. */
  getScope: (_data) => 'private',
  /** Decides the action `<type>.write` in the shared scope. `isAuthor` is true for a new record. */
  canWrite: isWritableAsOwner,
  /**
   * For an attachment: `{ type, field, isOnePerAuthor }`. `field` holds the ID of a record of `type`.
   * The server keeps an attachment in its parent's partition, so a device never moves one.
   */
  parent: null,
  /** Decides the action `<type>.delete` on an attachment. Any other deletion is a write. */
  canDelete: null,
  /** For an attachment with text: returns the fields of the memory that keeps it if it is refused. */
  getFallbackMemoryFields: (_data) => null,
  /** Returns the merged `data`, and as `conflictCopy` the local content that `data` lacks. */
  merge: (versions) => ({ data: mergeFields(versions) }),
  /**
   * For a type that moves between the scopes: `{ schema, hiddenFields }`. `schema` picks the fields
   * that decide the scope, and `hiddenFields` make a record private without deleting it.
   */
  visibility: null,
  /** If true, a hidden record goes to its author's private scope, whoever hides it. */
  returnsToAuthor: false,
  /** Returns the date by which the server lists the record, or null. */
  getDate: (_data) => null,
  /** Returns a key that only one of a child's shared records of this type can have, or null. */
  getUniqueKey: (_data) => null,
  /** Throws unless the shared scope can hold `data`. Takes `{ previousData, birthDate, today }`. */
  validateSharedData: (_data, _limits) => {},
  /** Lists the memories that the record describes. Hiding any of them hides the record. */
  listSourceIds: (_data) => [],
  /**
   * For a type that quotes its sources: `{ sourceFields, isOutdated(data, previousSource, source) }`.
   * If an edit of one of those fields outdates a shared record, it is hidden with `isOutdated: true`.
   */
  quotation: null,
  /** Returns the ID that the child's author derives for `data`, or null if the ID is random. */
  deriveId: (_data) => null,
  /** Returns the fields other than `childId` that hold record IDs, with each passed through `mapId`. */
  mapReferences: (_data, _mapId) => ({}),
  /** True if `data` has user content that the server's `baseData`, which can be absent, lacks. */
  hasUnsentContent: (_data, _baseData) => false,
  /** For a type with conflict copies: returns a new private record with the content of a row. */
  buildCopy: null,
  /** A field that is sent to the server but that a device keeps out of its database. */
  secretField: null,
};

const DEFAULT_EXPORT_RULES = {
  /** An export with an earlier `formatVersion` lacks the collection. */
  firstFormatVersion: 1,
  /** True for a record that the app shows as deleted. The restore preview does not count it. */
  isDeleted: (record) => Boolean(record.deletedAt),
  /** Applies a backup's newer `restored` version. Returns `{ record, conflictCopy }`. */
  mergeNewerVersion: ({ stored, restored }) => ({ record: { ...stored, ...restored } }),
};

/**
 * Returns the definition of a record type. `rules` needs `schema`, which parses the synced `data`
 * and drops every other key. `rules.export` needs the manifest's `key`, an exported record's
 * `schema`, and `listContentValues(record)`, which identifies a record whose ID has changed.
 */
export function defineRecordType(rules) {
  const parentRules = rules.parent && buildParentRules(rules.parent);
  const definition = { ...DEFAULT_RULES, ...parentRules, ...rules };
  /** Decides whether a partial export holds the record. The default follows its scope. */
  const isIncluded = (row, { includesPrivate }) =>
    includesPrivate || definition.getScope(row) === 'shared';
  return { ...definition, export: { ...DEFAULT_EXPORT_RULES, isIncluded, ...rules.export } };
}

function buildParentRules({ field }) {
  return {
    // An attachment has no visibility of its own, and writing one needs a role in either scope.
    getScope: () => 'shared',
    mapReferences: (data, mapId) => ({ [field]: mapId(data[field]) }),
  };
}
