import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  addMember,
  createEmail,
  createOwner,
  getOutcome,
} from '../../support/server/serverClient.js';
import { buildMemory, buildRecap, buildReport } from '../../support/server/serverFixtures.js';
import { sendRequest } from '../../support/server/serverRequests.js';
import { CALLERS, createCaller } from '../support/callers.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

const OK = '200';
const NO_CONTENT = '204';
const NO_TOKEN = '401 unauthenticated';
const FORBIDDEN = '403 forbidden';
const REMOVED = '403 access_removed';
const NOT_FOUND = '404 not_found';
const BAD_INVITE = '400 invalid_invite';

// Each list of outcomes is in the order of CALLERS.
const PUBLIC = [OK, OK, OK, OK, OK, OK, OK];
const ACCOUNTS = [OK, OK, OK, OK, OK, OK, NO_TOKEN];
const MEMBERS = [OK, OK, OK, OK, REMOVED, NOT_FOUND, NO_TOKEN];
const WRITERS = [OK, OK, OK, FORBIDDEN, REMOVED, NOT_FOUND, NO_TOKEN];
const OWNERS = [OK, OK, FORBIDDEN, FORBIDDEN, REMOVED, NOT_FOUND, NO_TOKEN];
const PRIMARY_OWNER = [OK, FORBIDDEN, FORBIDDEN, FORBIDDEN, REMOVED, NOT_FOUND, NO_TOKEN];

function withNoContent(outcomes) {
  return outcomes.map((outcome) => (outcome === OK ? NO_CONTENT : outcome));
}

/** Returns a call on the membership of a new member with `role`. */
function createMemberCall(role, method, body) {
  return async (caller, family) => {
    const { membershipId } = await addMember(server, family, role);
    return caller.callApi(method, `/members/${membershipId}`, body);
  };
}

const ROUTES = [
  ['GET /health', PUBLIC, (caller) => caller.callApi('GET', '/health')],
  [
    'POST /auth/request',
    withNoContent(PUBLIC),
    (caller) => caller.callApi('POST', '/auth/request', { email: createEmail() }),
  ],
  [
    'POST /auth/verify',
    PUBLIC,
    async (caller) => {
      const email = createEmail();
      await caller.fetchBody('POST', '/auth/request', { email });
      return caller.callApi('POST', '/auth/verify', { email, code: server.getLatestCode(email) });
    },
  ],
  [
    'DELETE /auth/token',
    withNoContent(ACCOUNTS),
    (caller) => caller.callApi('DELETE', '/auth/token'),
  ],
  ['GET /account', ACCOUNTS, (caller) => caller.callApi('GET', '/account')],
  ['GET /account/devices', ACCOUNTS, (caller) => caller.callApi('GET', '/account/devices')],
  [
    'DELETE /account/devices/:id',
    withNoContent(ACCOUNTS),
    (caller) => caller.callApi('DELETE', `/account/devices/${randomUUID()}`),
  ],
  [
    'POST /account/email/request',
    withNoContent(ACCOUNTS),
    (caller) => caller.callApi('POST', '/account/email/request', { email: createEmail() }),
  ],
  [
    'POST /account/email/verify',
    ACCOUNTS,
    (caller) =>
      caller.callApi('POST', '/account/email/verify', {
        email: caller.email,
        currentCode: '',
        newCode: '',
      }),
  ],
  [
    'POST /account/recovery-codes',
    ACCOUNTS,
    (caller) => caller.callApi('POST', '/account/recovery-codes', { codes: [] }),
  ],
  ['PATCH /account', ACCOUNTS, (caller) => caller.callApi('PATCH', '/account', { language: 'sv' })],
  [
    'DELETE /account/data',
    withNoContent(ACCOUNTS),
    (caller) => caller.callApi('DELETE', '/account/data'),
  ],
  [
    'POST /entitlement/verify',
    ACCOUNTS,
    (caller) => caller.callApi('POST', '/entitlement/verify', {}),
  ],
  ['GET /children', ACCOUNTS, (caller) => caller.callApi('GET', '/children')],
  [
    'DELETE /children/:id',
    PRIMARY_OWNER,
    (caller, { childId }) => caller.callApi('DELETE', `/children/${childId}`),
  ],
  [
    'POST /children/:id/undelete',
    [NO_CONTENT, NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, NOT_FOUND, NO_TOKEN],
    async (caller, { owner, childId }) => {
      await owner.fetchBody('DELETE', `/children/${childId}`);
      return caller.callApi('POST', `/children/${childId}/undelete`);
    },
  ],
  [
    'POST /children/:id/transfer',
    withNoContent(PRIMARY_OWNER),
    async (caller, family) => {
      const { membershipId } = await addMember(server, family, 'owner');
      return caller.transferChild(family.childId, membershipId);
    },
  ],
  [
    'GET /children/:id/digest',
    MEMBERS,
    (caller, { childId }) => caller.callApi('GET', `/children/${childId}/digest`),
  ],
  [
    'PUT /children/:id/digest',
    withNoContent(MEMBERS),
    (caller, { childId }) =>
      caller.callApi('PUT', `/children/${childId}/digest`, { frequency: 'daily' }),
  ],
  ['GET /sync/quota', ACCOUNTS, (caller) => caller.callApi('GET', '/sync/quota')],
  ['GET /sync/status', ACCOUNTS, (caller) => caller.callApi('GET', '/sync/status')],
  [
    'POST /sync/push',
    WRITERS,
    (caller, { childId }) => caller.pushChanges(childId, [buildMemory(childId)]),
  ],
  [
    'GET /sync/newest',
    MEMBERS,
    (caller, { childId }) => caller.callApi('GET', `/sync/newest?childId=${childId}`),
  ],
  [
    'GET /sync/pull',
    MEMBERS,
    (caller, { childId }) => caller.callApi('GET', `/sync/pull?childId=${childId}&since=0`),
  ],
  [
    'POST /sync/private/push',
    ACCOUNTS,
    (caller, { childId }) => caller.pushChanges(null, [buildMemory(childId, { isPrivate: true })]),
  ],
  ['GET /sync/private/pull', ACCOUNTS, (caller) => caller.callApi('GET', '/sync/private/pull')],
  [
    'PUT /media/:remoteKey (shared)',
    WRITERS,
    (caller, { childId }) => caller.putMedia(childId, randomUUID()),
  ],
  ['PUT /media/:remoteKey (private)', ACCOUNTS, (caller) => caller.putMedia(null, randomUUID())],
  ['GET /media/missing', ACCOUNTS, (caller) => caller.callApi('GET', '/media/missing')],
  [
    'POST /media/urls (shared)',
    MEMBERS,
    (caller, { childId }) => caller.callApi('POST', '/media/urls', { childId, remoteKeys: [] }),
  ],
  [
    'POST /media/urls (private)',
    ACCOUNTS,
    (caller) => caller.callApi('POST', '/media/urls', { remoteKeys: [] }),
  ],
  [
    'GET /media/:remoteKey (signed)',
    PUBLIC,
    async ({ token }, { owner, childId }) => {
      const { remoteKey } = await owner.createPhotoMemory(childId);
      return sendRequest(await owner.fetchMediaUrl(childId, remoteKey), { token });
    },
  ],
  [
    'GET /media/:remoteKey (unsigned)',
    CALLERS.map(() => FORBIDDEN),
    async (caller, { owner, childId }) => {
      const { remoteKey } = await owner.createPhotoMemory(childId);
      return caller.callApi('GET', `/media/${remoteKey}?childId=${childId}`);
    },
  ],
  [
    'POST /invites',
    OWNERS,
    (caller, { childId }) => caller.callApi('POST', '/invites', { childId, role: 'viewer' }),
  ],
  ['GET /invites/:inviteCode', PUBLIC, (caller) => caller.callApi('GET', '/invites/ABCD2345')],
  [
    'POST /invites/join',
    [BAD_INVITE, BAD_INVITE, BAD_INVITE, BAD_INVITE, OK, OK, NO_TOKEN],
    async (caller, { owner, childId }) => {
      const { inviteCode } = await owner.createInvite(childId);
      return caller.joinChild(inviteCode);
    },
  ],
  [
    'GET /members',
    MEMBERS,
    (caller, { childId }) => caller.callApi('GET', `/members?childId=${childId}`),
  ],
  [
    'POST /members',
    withNoContent(OWNERS),
    async (caller, family) => {
      const { membershipId } = await addMember(server, family, 'viewer');
      return caller.addSiblingMembers(family.childId, [membershipId]);
    },
  ],
  ['PATCH /members/:id', OWNERS, createMemberCall('viewer', 'PATCH', { role: 'contributor' })],
  [
    'PATCH /members/:id (promotion)',
    PRIMARY_OWNER,
    createMemberCall('viewer', 'PATCH', { role: 'owner' }),
  ],
  [
    'PATCH /members/:id (demotion)',
    PRIMARY_OWNER,
    createMemberCall('owner', 'PATCH', { role: 'viewer' }),
  ],
  ['DELETE /members/:id', withNoContent(OWNERS), createMemberCall('viewer', 'DELETE')],
  [
    'DELETE /members/:id (owner)',
    withNoContent(PRIMARY_OWNER),
    createMemberCall('owner', 'DELETE'),
  ],
  [
    'POST /recaps/:id/email',
    OWNERS,
    async (caller, { owner, childId }) => {
      const recap = await owner.applyChange(childId, buildRecap(childId));
      return caller.callApi('POST', `/recaps/${recap.id}/email`, { childId });
    },
  ],
  [
    'POST /reports',
    withNoContent(PUBLIC),
    (caller) => caller.callApi('POST', '/reports', buildReport()),
  ],
];

for (const [route, expectedOutcomes, callRoute] of ROUTES) {
  describe(route, () => {
    for (const [index, callerName] of CALLERS.entries()) {
      test(`${callerName}: ${expectedOutcomes[index]}`, async () => {
        const family = await createOwner(server, { isPremium: true });
        const caller = await createCaller(server, callerName, family);

        const response = await callRoute(caller, family);

        assert.equal(getOutcome(response), expectedOutcomes[index]);
      });
    }
  });
}
