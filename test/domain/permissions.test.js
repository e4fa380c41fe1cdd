import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAllowed, isAllowed } from '@minnebo/domain/permissions.js';

// A user who is not a member has no role.
const ROLES = ['owner', 'contributor', 'viewer', null];

for (const [action, attributes, expectedRoles] of [
  ['child.read', {}, ['owner', 'contributor', 'viewer']],
  ['child.contribute', {}, ['owner', 'contributor']],
  ['child.export', {}, ['owner']],
  ['child.subscribe', {}, ['owner']],
  ...['child.own', 'child.delete', 'child.transfer', 'owner.manage'].flatMap((action) => [
    [action, { isPrimary: true }, ['owner']],
    [action, { isPrimary: false }, []],
  ]),
  ['child.leave', { isPrimary: false }, ['owner', 'contributor', 'viewer']],
  ['member.manage', {}, ['owner']],
  ['memory.write', { isAuthor: true }, ['owner', 'contributor']],
  ['memory.write', { isAuthor: false }, ['owner']],
  ['memory.write', { isAuthor: false, isAuthorOwner: true }, []],
  ['child.write', { isAuthor: false, isAuthorOwner: true }, ['owner']],
  ['milestone.write', { isAuthor: true }, ['owner']],
  ['recap.write', { isAuthor: true, isAuthorOwner: true }, ['owner']],
  ['recap.write', { isAuthor: false, isAuthorOwner: true }, []],
  ['yearbook.write', { isAuthor: true }, ['owner']],
  ['letter.write', { isAuthor: true }, ['owner']],
  ...['comment.write', 'reaction.write', 'reaction.delete'].flatMap((action) => [
    [action, { isAuthor: true }, ['owner', 'contributor']],
    [action, { isAuthor: false }, []],
  ]),
  ['comment.delete', { isAuthor: true }, ['owner', 'contributor']],
  ['comment.delete', { isAuthor: false, isAuthorOwner: true }, ['owner']],
]) {
  test(`allows ${action} to [${expectedRoles}] with ${JSON.stringify(attributes)}`, () => {
    const roles = ROLES.filter((role) => isAllowed(action, { role, ...attributes }));

    assert.deepEqual(roles, expectedRoles);
  });
}

test('does not allow child.leave to the primary owner', () => {
  assert.equal(isAllowed('child.leave', { role: 'owner', isPrimary: true }), false);
});

test('assertAllowed throws forbidden', () => {
  assert.throws(() => assertAllowed('child.delete', { role: 'viewer' }), { code: 'forbidden' });
});
