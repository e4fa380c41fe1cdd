import { v7 as createUuidV7 } from 'uuid';

// Orders the IDs that are created in the same millisecond.
let sequenceNumber = 0;

export function createId({ crypto }) {
  sequenceNumber += 1;
  return createUuidV7({ random: crypto.getRandomBytes(16), seq: sequenceNumber });
}
