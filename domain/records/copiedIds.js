import { NIL as NIL_UUID, parse, stringify, v5 as createUuidV5 } from 'uuid';

// The IDs of copied records. Every device derives the same one, so two phones that make the same
// copy produce one record.

// These bytes of a UUIDv7 hold its time and sequence number, which order the memories of one day.
const ORDER_BYTE_COUNT = 11;

/** Returns the ID of record `id` in the journal of `childId`. Moving back gives a third ID. */
export function deriveIdForChild(id, childId) {
  const hash = parse(createUuidV5(id, childId));
  return mapRandomBytes(id, (_, index) => hash[index]);
}

/** Returns a record's ID in `accountId`. The XOR masks cancel on a return to an earlier account. */
export function deriveIdForAccount(id, previousAccountId, accountId) {
  const previousMask = parse(createUuidV5(previousAccountId, NIL_UUID));
  const mask = parse(createUuidV5(accountId, NIL_UUID));
  return mapRandomBytes(id, (byte, index) => byte ^ previousMask[index] ^ mask[index]);
}

/** Returns the `linkId` of a memory and its copies. It reveals neither a child nor a memory. */
export function deriveLinkId(memoryId) {
  return createUuidV5('link', memoryId);
}

function mapRandomBytes(id, mapByte) {
  return stringify(
    parse(id).map((byte, index) => (index < ORDER_BYTE_COUNT ? byte : mapByte(byte, index))),
  );
}
