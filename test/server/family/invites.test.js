import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../../server/src/utils/time.js';
import {
  addMember,
  createOwner,
  getOutcome,
  signInClient,
} from '../../support/server/serverClient.js';
import { SERVER_NOW } from '../../support/server/serverFixtures.js';
import { sendRequest } from '../../support/server/serverRequests.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile({ now: SERVER_NOW });

async function inviteRelative(role) {
  const { owner, childId } = await createOwner(server);
  const invite = await owner.createInvite(childId, role);
  return { owner, childId, invite, relative: await signInClient(server) };
}

async function sendInvites(owner, childId, count) {
  const sendInvite = () => owner.callApi('POST', '/invites', { childId, role: 'viewer' });
  const responses = await Promise.all(Array.from({ length: count }, sendInvite));
  return responses.map(getOutcome).sort();
}

function getRejection(response) {
  return `${getOutcome(response)} ${response.body.error?.reason}`;
}

describe('creating an invite', () => {
  test('returns a Crockford base32 code and its link', async () => {
    const { invite } = await inviteRelative();

    assert.match(invite.inviteCode, /^[0-9A-HJKMNP-TV-Z]{8}$/);
    assert.equal(invite.inviteUrl, `${server.url}/invites/${invite.inviteCode}`);
  });

  test('returns an expiry in 7 days', async () => {
    const { invite } = await inviteRelative();

    assert.equal(Date.parse(invite.expiresAt) - server.clock.getNow(), 7 * DAY_MS);
  });

  test('sets sharedCloud, also after the invite is cancelled', async () => {
    const { owner, invite } = await inviteRelative();

    await owner.fetchBody('DELETE', `/members/${invite.id}`);

    assert.equal((await owner.fetchStatus()).children[0].sharedCloud, true);
  });

  test('rejects the owner role', async () => {
    const { owner, childId } = await createOwner(server);

    const response = await owner.callApi('POST', '/invites', { childId, role: 'owner' });

    assert.equal(getOutcome(response), '400 invalid_request');
  });
});

describe('the member limit', () => {
  test('allows one of two concurrent invites on the free plan', async () => {
    const { owner, childId } = await createOwner(server);

    assert.deepEqual(await sendInvites(owner, childId, 2), ['200', '402 plan_limit_exceeded']);
  });

  test('allows 10 invites with Premium', async () => {
    const { owner, childId } = await createOwner(server, { isPremium: true });

    const outcomes = await sendInvites(owner, childId, 11);

    assert.deepEqual(outcomes, [...Array(10).fill('200'), '402 plan_limit_exceeded']);
  });

  test('counts an active member', async () => {
    const { owner, childId } = await createOwner(server);
    await addMember(server, { owner, childId }, 'viewer');

    assert.deepEqual(await sendInvites(owner, childId, 1), ['402 plan_limit_exceeded']);
  });

  test('applies per child', async () => {
    const { owner } = await inviteRelative();

    assert.deepEqual(await sendInvites(owner, await owner.createChild(), 1), ['200']);
  });

  test('ignores an expired invite', async () => {
    const { owner, childId } = await inviteRelative();

    server.clock.advanceTime(7 * DAY_MS);

    assert.deepEqual(await sendInvites(owner, childId, 1), ['200']);
  });

  test('ignores a cancelled invite', async () => {
    const { owner, childId, invite } = await inviteRelative();

    await owner.fetchBody('DELETE', `/members/${invite.id}`);

    assert.deepEqual(await sendInvites(owner, childId, 1), ['200']);
  });
});

describe('joining', () => {
  test('accepts a code in lower case with a space and a hyphen', async () => {
    const { childId, invite, relative } = await inviteRelative('contributor');
    const typedCode = ` ${invite.inviteCode.slice(0, 4)}- ${invite.inviteCode.slice(4)}`;

    const { body } = await relative.joinChild(typedCode.toLowerCase());

    assert.deepEqual(body, { id: invite.id, childId, role: 'contributor' });
  });

  test('reads O as 0, and I and L as 1', async () => {
    const { invite, relative } = await inviteRelative();
    const sql = "UPDATE memberships SET invite_code = '011ABCDE' WHERE id = ?";
    server.getDatabase().getStatement(sql).run(invite.id);

    assert.equal(getOutcome(await relative.joinChild('oIlabcde')), '200');
  });

  test("repeating one's own join succeeds", async () => {
    const { childId, invite, relative } = await inviteRelative('viewer');
    await relative.joinChild(invite.inviteCode);

    const { body } = await relative.joinChild(invite.inviteCode);

    assert.deepEqual(body, { id: invite.id, childId, role: 'viewer' });
  });

  test('a code works for one account', async () => {
    const { invite, relative } = await inviteRelative();
    const otherRelative = await signInClient(server);
    await relative.joinChild(invite.inviteCode);

    const response = await otherRelative.joinChild(invite.inviteCode);

    assert.equal(getRejection(response), '400 invalid_invite used');
  });

  test('rejects an expired code', async () => {
    const { invite, relative } = await inviteRelative();
    server.clock.advanceTime(7 * DAY_MS);

    const response = await relative.joinChild(invite.inviteCode);

    assert.equal(getRejection(response), '400 invalid_invite expired');
  });

  test('rejects a cancelled code', async () => {
    const { owner, invite, relative } = await inviteRelative();
    await owner.fetchBody('DELETE', `/members/${invite.id}`);

    const response = await relative.joinChild(invite.inviteCode);

    assert.equal(getRejection(response), '400 invalid_invite used');
  });

  test('an active member does not consume another code for the child', async () => {
    const { owner, invite, relative } = await inviteRelative();

    const response = await owner.joinChild(invite.inviteCode);

    assert.equal(getRejection(response), '400 invalid_invite alreadyMember');
    assert.equal(getOutcome(await relative.joinChild(invite.inviteCode)), '200');
  });

  test('a removed member cannot reuse their code', async () => {
    const { owner, invite, relative } = await inviteRelative();
    await relative.joinChild(invite.inviteCode);
    await owner.fetchBody('DELETE', `/members/${invite.id}`);

    const response = await relative.joinChild(invite.inviteCode);

    assert.equal(getRejection(response), '400 invalid_invite used');
  });

  test('a removed member who rejoins has one membership, with the new role', async () => {
    const { owner, childId, invite, relative } = await inviteRelative('contributor');
    await relative.joinChild(invite.inviteCode);
    await owner.fetchBody('DELETE', `/members/${invite.id}`);
    const { inviteCode } = await owner.createInvite(childId, 'viewer');

    await relative.joinChild(inviteCode);

    const { children } = await relative.fetchStatus();
    assert.deepEqual(
      children.map(({ role }) => role),
      ['viewer'],
    );
  });

  for (const [failureCount, elapsedMs, expectedOutcome] of [
    [9, 0, '200'],
    [10, HOUR_MS - 1, '429 rate_limited'],
    [10, HOUR_MS, '200'],
  ]) {
    test(`a join ${elapsedMs} ms after ${failureCount} failures gets ${expectedOutcome}`, async () => {
      const { invite, relative } = await inviteRelative();
      await Promise.all(Array.from({ length: failureCount }, () => relative.joinChild('WRONG')));
      server.clock.advanceTime(elapsedMs);

      const response = await relative.joinChild(invite.inviteCode);

      assert.equal(getOutcome(response), expectedOutcome);
    });
  }
});

describe('the invite page', () => {
  async function fetchPage(inviteCode, headers) {
    const { body } = await sendRequest(`${server.url}/invites/${inviteCode}`, { headers });
    return body.toString();
  }

  test('links to the app', async () => {
    assert.match(await fetchPage('ABCD2345'), /href="minnebo:\/\/join\?code=ABCD2345"/);
  });

  test('is the same for a valid and an invalid code', async () => {
    const { invite } = await inviteRelative();

    const page = await fetchPage(invite.inviteCode);

    assert.equal(page.replaceAll(invite.inviteCode, 'ABCD2345'), await fetchPage('ABCD2345'));
  });

  test("follows the browser's language", async () => {
    assert.match(await fetchPage('ABCD2345', { 'Accept-Language': 'sv-SE,en;q=0.8' }), /lang="sv"/);
  });
});
