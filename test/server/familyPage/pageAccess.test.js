import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createPageClient,
  getMemoryPagePath,
  postComment,
  postReaction,
  signInOnPage,
} from '../../support/server/pageClient.js';
import { createOwner } from '../../support/server/serverClient.js';
import { buildComment } from '../../support/server/serverFixtures.js';
import { CALLERS, createCaller } from '../support/callers.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

const SIGN_IN = 'sign-in page';

// Each list of outcomes is in the order of CALLERS.
const PUBLIC = [200, 200, 200, 200, 200, 200, 200];
const ACCOUNTS = [200, 200, 200, 200, 200, 200, SIGN_IN];
const MEMBERS = [200, 200, 200, 200, 403, 404, SIGN_IN];
const WRITERS = [200, 200, 200, 403, 403, 404, SIGN_IN];
const OWNERS = [200, 200, 403, 403, 403, 404, SIGN_IN];

const ROUTES = [
  ['GET /privacy', PUBLIC, (browser) => browser.openPage('/privacy')],
  ['GET /delete-account', PUBLIC, (browser) => browser.openPage('/delete-account')],
  [
    'GET /family',
    [200, 200, 200, 200, 403, 200, SIGN_IN],
    (browser) => browser.openPage('/family'),
  ],
  [
    'GET /family/join/:inviteCode',
    ACCOUNTS,
    (browser) => browser.openPage('/family/join/ABCD2345'),
  ],
  [
    'POST /family/join/:inviteCode',
    [400, 400, 400, 400, 200, 200, SIGN_IN],
    async (browser, { owner, childId }) => {
      const { inviteCode } = await owner.createInvite(childId);
      return browser.postForm(`/family/join/${inviteCode}`, {
        displayName: 'Bo',
        frequency: 'none',
      });
    },
  ],
  ...['', '/recaps', '/email'].map((suffix) => [
    `GET /family/:childId${suffix}`,
    MEMBERS,
    (browser, { childId }) => browser.openPage(`/family/${childId}${suffix}`),
  ]),
  [
    'POST /family/:childId/email',
    MEMBERS,
    (browser, { childId }) => browser.postForm(`/family/${childId}/email`, { frequency: 'daily' }),
  ],
  [
    'GET /family/:childId/media/:remoteKey',
    MEMBERS,
    (browser, { childId, memory }) =>
      browser.openPage(`/family/${childId}/media/${memory.remoteKey}`),
  ],
  [
    'GET /family/:childId/memories/:memoryId',
    MEMBERS,
    (browser, { memory }) => browser.openPage(getMemoryPagePath(memory)),
  ],
  [
    'POST /family/:childId/memories/:memoryId',
    WRITERS,
    (browser, { memory }) => postComment(browser, memory, 'Lovely'),
  ],
  [
    'POST /family/:childId/memories/:memoryId/reaction',
    WRITERS,
    (browser, { memory }) => postReaction(browser, memory),
  ],
  [
    'POST /family/:childId/memories/:memoryId/delete-comment',
    OWNERS,
    async (browser, { owner, childId, memory }) => {
      const { id: commentId } = await owner.applyChange(childId, buildComment(memory));
      return browser.postForm(`${getMemoryPagePath(memory)}/delete-comment`, { commentId });
    },
  ],
];

for (const [route, expectedOutcomes, callRoute] of ROUTES) {
  describe(route, () => {
    for (const [index, callerName] of CALLERS.entries()) {
      test(`${callerName}: ${expectedOutcomes[index]}`, async () => {
        const family = await createOwner(server, { isPremium: true });
        const memory = await family.owner.createPhotoMemory(family.childId);
        const caller = await createCaller(server, callerName, family);
        const browser = caller.token
          ? await signInOnPage(server, caller)
          : createPageClient(server);

        const { status, path } = await callRoute(browser, { ...family, memory });

        assert.equal(
          path.startsWith('/family/sign-in') ? SIGN_IN : status,
          expectedOutcomes[index],
        );
      });
    }
  });
}
