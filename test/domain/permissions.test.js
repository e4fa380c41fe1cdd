import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAllowed, isAllowed } from '@minnebo/domain/permissions.js';

// A user who is not a member has no role.
const ROLES = ['owner', 'contributor', 'viewer', null];

for (const [action, isAuthor, expectedRoles] of [
  ['child.read', false, ['owner', 'contributor', 'viewer']],
  ['child.contribute', false, ['owner', 'contributor']],
  ['child.own', false, ['owner']],
  ['child.delete', false, ['owner']],
  ['member.manage', false, ['owner']],
  ['memory.write', true, ['owner', 'contributor']],
  ['memory.write', false, ['owner']],
  ['child.write', true, ['owner']],
  ['milestone.write', true, ['owner']],
  ['recap.write', true, ['owner']],
  ['yearbook.write', true, ['owner']],
  ['letter.write', true, ['owner']],
]) {
  test(`allows ${action} to [${expectedRoles}] when isAuthor is ${isAuthor}`, () => {
    const roles = ROLES.filter((role) => isAllowed(action, { role, isAuthor }));

    assert.deepEqual(roles, expectedRoles);
  });
}

test('assertAllowed throws forbidden', () => {
  assert.throws(() => assertAllowed('child.delete', { role: 'viewer' }), { code: 'forbidden' });
});
