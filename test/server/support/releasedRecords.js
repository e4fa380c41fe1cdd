import assert from 'node:assert/strict';
import { createFakeCrypto } from '../../fakes/crypto.js';
import { addMediaHashes, sortById } from '../../support/releasedFixtures.js';
import { getSuccessBody, sendRequest } from '../../support/server/serverRequests.js';

/**
 * Pulls a partition's records in the form of expected.json: flat, with file hashes and decrypted
 * letters, and without tombstones. A null `childId` addresses the client's private scope.
 */
export async function readPartition(client, childId) {
  const records = [];
  for (const { type, id, authorId, data } of await client.pullRecords(childId)) {
    if (!data) continue;
    records.push({
      id,
      authorId,
      ...data,
      ...(data.media && { media: await downloadMedia(client, childId, data.media) }),
      ...(type === 'letter' && (await decryptLetter(data))),
    });
  }
  return records;
}

/** Ignores the order of the records, and any field that `expectedRecords` do not have. */
export function assertRecordsMatch(records, expectedRecords) {
  assertFieldsMatch(sortById(records), sortById(expectedRecords));
}

/** Like Jest's `toMatchObject`. Node 20 lacks `assert.partialDeepStrictEqual`. */
export function assertFieldsMatch(actual, expected) {
  assert.deepEqual(pickExpectedFields(actual, expected), expected);
}

function pickExpectedFields(actual, expected) {
  if (!(actual instanceof Object && expected instanceof Object)) return actual;
  if (Array.isArray(actual)) {
    return actual.map((item, index) => pickExpectedFields(item, expected[index]));
  }
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, pickExpectedFields(actual[key], expected[key])]),
  );
}

async function downloadMedia(client, childId, media) {
  const downloadBytes = async (remoteKey) =>
    getSuccessBody(await sendRequest(await client.fetchMediaUrl(childId, remoteKey)));
  const items = [];
  for (const item of media) {
    const thumbnailBytes = item.thumbnailKey && (await downloadBytes(item.thumbnailKey));
    items.push(addMediaHashes(item, await downloadBytes(item.remoteKey), thumbnailBytes));
  }
  return items;
}

async function decryptLetter({ ciphertext, key }) {
  return JSON.parse(await createFakeCrypto().decryptText(ciphertext, key));
}
