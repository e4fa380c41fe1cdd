import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { buildServer } from '../../../server/src/buildServer.js';
import { withDatabase } from '../../../server/src/repositories/database.js';
import { copyFixture } from '../../support/releasedFixtures.js';
import { startServerForTest } from '../../support/server/server.js';
import { getOutcome, PHOTO_CONTENT } from '../../support/server/serverClient.js';
import { listMediaFiles } from '../../support/server/serverInspection.js';
import { sendRequest } from '../../support/server/serverRequests.js';
import { startServerWithPhoto, unmountMedia } from '../support/storedFiles.js';

async function startAndStopServer(config) {
  await (await buildServer({ config })).close();
}

function getMarkerPath({ mediaDirectory }) {
  return path.join(mediaDirectory, 'media-store-id');
}

/** Returns the configuration of a copy of the released data directory that no server has opened. */
async function createReleasedConfig(testContext) {
  const { config } = await startServerForTest(testContext);
  const dataDirectory = path.join(config.dataDirectory, '../released');
  copyFixture('server-data', dataDirectory);
  return { ...config, dataDirectory, mediaDirectory: path.join(dataDirectory, 'media') };
}

test('serves media that was moved out of the data directory', async (testContext) => {
  const { server, owner, childId, photo } = await startServerWithPhoto(testContext);
  const mediaDirectory = path.join(server.dataDirectory, '../mount');

  await server.runWhileStopped(() => {
    fs.renameSync(server.config.mediaDirectory, mediaDirectory);
    server.config.mediaDirectory = mediaDirectory;
  });

  assert.equal(await owner.downloadText(childId, photo.remoteKey), PHOTO_CONTENT);
});

describe('startup fails', () => {
  test('without the marker', async (testContext) => {
    const config = await createReleasedConfig(testContext);
    await startAndStopServer(config);
    fs.rmSync(getMarkerPath(config));

    await assert.rejects(startAndStopServer(config), /has no media-store-id file/);
  });

  test("with another server's marker", async (testContext) => {
    const config = await createReleasedConfig(testContext);
    fs.writeFileSync(getMarkerPath(config), 'other');

    await assert.rejects(startAndStopServer(config), /has media-store-id other/);
  });

  test('with a marked media directory and a new data directory', async (testContext) => {
    const { config } = await startServerForTest(testContext);
    const dataDirectory = `${config.dataDirectory}-mistyped`;

    await assert.rejects(startAndStopServer({ ...config, dataDirectory }), /holds no shared\.db/);
  });
});

describe('the media directory of release 1.0.0', () => {
  test('gets its marker although one file is lost', async (testContext) => {
    const config = await createReleasedConfig(testContext);
    fs.rmSync(listMediaFiles(config)[0]);

    await startAndStopServer(config);

    assert.match(fs.readFileSync(getMarkerPath(config), 'utf8'), /^[\da-f]{32}\n$/);
  });

  test('gets no marker while it is unmounted', async (testContext) => {
    const config = await createReleasedConfig(testContext);
    unmountMedia({ config });

    await assert.rejects(startAndStopServer(config), /holds only 0 of \d+ sampled files/);

    assert.deepEqual(fs.readdirSync(config.mediaDirectory), []);
  });

  test('is accepted after a crash between the marker and its commit', async (testContext) => {
    const config = await createReleasedConfig(testContext);
    await startAndStopServer(config);
    await withDatabase(config.dataDirectory, ({ connection }) =>
      connection.exec('UPDATE server_state SET is_media_marked = 0'),
    );

    await assert.doesNotReject(startAndStopServer(config));
  });
});

describe('a mount that vanishes at run time', () => {
  test('receives no upload in its mount point', async (testContext) => {
    const { server, owner, childId } = await startServerWithPhoto(testContext);
    unmountMedia(server);

    const response = await owner.putMedia(childId, randomUUID());

    assert.equal(getOutcome(response), '500 internal_error');
    assert.deepEqual(fs.readdirSync(server.config.mediaDirectory), []);
  });

  test('does not report its files as not found', async (testContext) => {
    const { server, owner, childId, photo } = await startServerWithPhoto(testContext);
    const url = await owner.fetchMediaUrl(childId, photo.remoteKey);
    unmountMedia(server);

    assert.equal(getOutcome(await sendRequest(url)), '500 internal_error');
  });

  test('is reported by /health', async (testContext) => {
    const server = await startServerForTest(testContext);
    unmountMedia(server);

    const { status, body } = await sendRequest(`${server.url}/health`);

    assert.deepEqual([status, body], [200, { status: 'media_unavailable' }]);
  });

  test('fails a backup', async (testContext) => {
    const server = await startServerForTest(testContext);
    unmountMedia(server);

    await assert.rejects(server.createBackup(), { stderr: /has no media-store-id file/ });
  });
});
