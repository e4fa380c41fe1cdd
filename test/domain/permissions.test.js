import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  canAddMemory,
  canEditMemory,
  canManageChild,
  canWriteRecord,
} from '@minnebo/domain/permissions.js';

// A user who is not a member has no role.
const ROLES = ['owner', 'contributor', 'viewer', undefined];

test('only the owner manages a child', () => {
  assert.deepEqual(ROLES.filter(canManageChild), ['owner']);
});

test('the owner and contributors add memories', () => {
  assert.deepEqual(ROLES.filter(canAddMemory), ['owner', 'contributor']);
});

for (const [isAuthor, expectedRoles] of [
  [true, ['owner', 'contributor']],
  [false, ['owner']],
]) {
  test(`[${expectedRoles}] edit a memory when isAuthor is ${isAuthor}`, () => {
    const roles = ROLES.filter((role) => canEditMemory({ role, isAuthor }));

    assert.deepEqual(roles, expectedRoles);
  });

  test(`[${expectedRoles}] write a memory record when isAuthor is ${isAuthor}`, () => {
    const roles = ROLES.filter((role) => canWriteRecord({ role, type: 'memory', isAuthor }));

    assert.deepEqual(roles, expectedRoles);
  });
}

for (const type of ['child', 'milestone', 'recap', 'yearbook', 'letter']) {
  test(`only the owner writes a ${type} record`, () => {
    const roles = ROLES.filter((role) => canWriteRecord({ role, type, isAuthor: true }));

    assert.deepEqual(roles, ['owner']);
  });
}
