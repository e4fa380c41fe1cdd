import { AppError } from './errors.js';
import { RECORD_TYPES } from './records/index.js';

// What each role may do with a child. The app's services and the server both decide here. An actor
// is `{ role, isAuthor }`, where `role` is null for a removed member. An account's private scope
// needs no role.

export const INVITE_ROLES = ['contributor', 'viewer'];

const RULES_BY_ACTION = {
  'child.read': allowRoles('owner', 'contributor', 'viewer'),
  // Adding memories, which pushes and uploads need.
  'child.contribute': allowRoles('owner', 'contributor'),
  // Holding the whole journal: its plan, its export and its copy of every original.
  'child.own': allowRoles('owner'),
  'child.delete': allowRoles('owner'),
  'member.manage': allowRoles('owner'),
  ...Object.fromEntries(
    Object.entries(RECORD_TYPES).map(([type, { canWrite }]) => [`${type}.write`, canWrite]),
  ),
};

export function isAllowed(action, actor) {
  return Boolean(RULES_BY_ACTION[action](actor));
}

export function assertAllowed(action, actor) {
  if (isAllowed(action, actor)) return;
  throw new AppError('forbidden', `role ${actor.role} is not allowed the action ${action}`);
}

function allowRoles(...roles) {
  return ({ role }) => roles.includes(role);
}
