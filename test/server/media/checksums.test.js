import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import { LOCATION, readSampleVideo } from '../../fakes/media/sampleVideos.js';
import { calculateHash } from '../../support/fileDamage.js';
import { startTestServer } from '../../support/server/server.js';
import {
  createFamily,
  getChangeOutcome,
  getOutcome,
  PHOTO_CONTENT,
} from '../../support/server/serverClient.js';
import { buildChange, buildMemory, buildPhotoItem } from '../../support/server/serverFixtures.js';
import { createLogCollector, waitForFileCount } from '../../support/server/serverInspection.js';
import { getSuccessBody, sendRequest } from '../../support/server/serverRequests.js';

const PHOTO_CHECKSUM = '781e5e245d69b566979b86e28d23f2c7';
const OTHER_CONTENT = 'abcdefghij';
const OTHER_CHECKSUM = 'a925576942e94b2ef57a066101b48876';

const { entries: logEntries, logger } = createLogCollector();

let server;
let owner;
let contributor;
let childId;
let remoteKey;

before(async () => {
  server = await startTestServer({ logger });
});
after(() => server.stopServer());
beforeEach(async () => {
  ({ owner, contributor, childId } = await createFamily(server));
  remoteKey = randomUUID();
});

function buildPhotoMemory(checksum, fields) {
  return buildMemory(childId, { media: [{ ...buildPhotoItem(remoteKey), checksum }], ...fields });
}

function addMemoryWithoutFile() {
  const change = { ...buildPhotoMemory(PHOTO_CHECKSUM), missingKeys: [remoteKey] };
  return owner.applyChange(childId, change);
}

async function addOtherPrivateFile() {
  await contributor.putMedia(null, remoteKey, { body: OTHER_CONTENT });
  return contributor.applyChange(null, buildPhotoMemory(undefined, { isPrivate: true }));
}

async function fetchFileInfo() {
  const body = { childId, remoteKeys: [remoteKey] };
  return (await owner.fetchBody('POST', '/media/urls', body)).files[remoteKey];
}

describe('an upload', () => {
  const putChunk = (body, range) =>
    owner.putMedia(childId, remoteKey, { body, range, checksum: PHOTO_CHECKSUM });

  test('without a checksum gets one, which is returned with its URL', async () => {
    await owner.putMedia(childId, remoteKey);
    await owner.applyChange(childId, buildPhotoMemory());

    assert.deepEqual(await fetchFileInfo(), { checksum: PHOTO_CHECKSUM, bytes: 10 });
  });

  test('in chunks completes if it matches its checksum', async () => {
    await putChunk('01234', '0-4/10');

    const { body } = await putChunk('56789', '5-9/10');

    assert.deepEqual(body, { receivedBytes: 10, isComplete: true });
  });

  test('that does not match its checksum is discarded', async () => {
    const response = await putChunk(OTHER_CONTENT);

    assert.equal(getOutcome(response), '422 checksum_mismatch');
    await waitForFileCount(server, owner.id, 0);
  });

  test('with an altered first chunk starts again from offset 0', async () => {
    await putChunk('X1234', '0-4/10');
    await putChunk('56789', '5-9/10');

    const { body } = await putChunk('56789', '5-9/10');

    assert.equal(body.error.receivedBytes, 0);
  });

  test('with a malformed checksum is refused', async () => {
    const response = await owner.putMedia(childId, remoteKey, { checksum: 'md5' });

    assert.equal(getOutcome(response), '400 invalid_request');
  });

  test('of a video is cleaned before it is hashed', async () => {
    const body = readSampleVideo('location.mov');
    await owner.putMedia(childId, remoteKey, { body, contentType: 'video/quicktime' });
    await owner.applyChange(childId, buildPhotoMemory());

    const video = getSuccessBody(await sendRequest(await owner.fetchMediaUrl(childId, remoteKey)));

    assert.equal(video.includes(LOCATION), false);
    assert.deepEqual(await fetchFileInfo(), { checksum: calculateHash(video), bytes: body.length });
    await waitForFileCount(server, owner.id, 1);
  });

  test('is not confirmed by a complete file with another checksum', async () => {
    await contributor.putMedia(childId, remoteKey, { body: OTHER_CONTENT });

    assert.equal(getOutcome(await putChunk(PHOTO_CONTENT)), '409 file_conflict');
  });

  test("of other bytes does not supply a record's missing file", async () => {
    await addMemoryWithoutFile();

    const response = await owner.putMedia(childId, remoteKey, { body: OTHER_CONTENT });

    assert.equal(getOutcome(response), '409 file_conflict');
    assert.equal(await fetchFileInfo(), undefined);
  });
});

describe('a record', () => {
  test('cannot add a file with another checksum than the stored one', async () => {
    await contributor.putMedia(childId, remoteKey, { body: OTHER_CONTENT });

    const result = await owner.pushChange(childId, buildPhotoMemory(PHOTO_CHECKSUM));

    assert.equal(getChangeOutcome(result), 'rejected media_missing');
  });

  test('cannot move in another file of the same size', async () => {
    await owner.putMedia(childId, remoteKey);
    await owner.applyChange(childId, buildPhotoMemory());
    const move = buildChange('move', await addOtherPrivateFile(), { isPrivate: false });

    const result = await contributor.pushChange(childId, move);

    assert.equal(getChangeOutcome(result), 'rejected media_missing');
  });

  test("cannot move in another file as a record's missing one", async () => {
    await addMemoryWithoutFile();
    const move = buildChange('move', await addOtherPrivateFile(), { isPrivate: false });

    const result = await contributor.pushChange(childId, move);

    assert.equal(getChangeOutcome(result), 'rejected media_missing');
  });

  test("does not copy in another file as a record's missing one", async () => {
    await addMemoryWithoutFile();
    await addOtherPrivateFile();

    await contributor.applyChange(childId, { ...buildPhotoMemory(), missingKeys: [remoteKey] });

    assert.equal(await fetchFileInfo(), undefined);
  });

  test("that the owner hides does not replace the owner's private file", async () => {
    await owner.putMedia(null, remoteKey);
    await owner.applyChange(null, buildPhotoMemory(PHOTO_CHECKSUM, { isPrivate: true }));
    await contributor.putMedia(childId, remoteKey, { body: OTHER_CONTENT });
    const memory = await contributor.applyChange(childId, buildPhotoMemory());

    await owner.applyChange(null, buildChange('hide', memory, { isPrivate: true }));

    assert.equal(await owner.downloadText(null, remoteKey), PHOTO_CONTENT);
  });

  for (const [title, checksum, expectedChecksum] of [
    ["gains a checksum that the server's copy confirms", PHOTO_CHECKSUM, PHOTO_CHECKSUM],
    ["is edited without a checksum that the server's copy contradicts", OTHER_CHECKSUM, undefined],
  ]) {
    test(title, async () => {
      await owner.putMedia(childId, remoteKey);
      const memory = await owner.applyChange(childId, buildPhotoMemory());
      const media = [{ ...memory.data.media[0], checksum }];

      await owner.applyChange(childId, buildChange('put', memory, { media }));

      const { data } = await owner.pullRecord(childId, memory.id);
      assert.equal(data.media[0].checksum, expectedChecksum);
    });
  }

  test("has the server's file logged if its checksum contradicts that file", async () => {
    await owner.putMedia(childId, remoteKey);
    const memory = await owner.applyChange(childId, buildPhotoMemory());
    const media = [{ ...memory.data.media[0], checksum: OTHER_CHECKSUM }];

    await owner.applyChange(childId, buildChange('put', memory, { media }));

    const logEntry = logEntries.find((entry) => entry.path?.startsWith(owner.id));
    assert.equal(logEntry.msg, "a device's copy differs from the stored file");
  });
});
