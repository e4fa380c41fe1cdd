import { AppError } from './errors.js';
import { ATTACHMENT_TYPES, RECORD_TYPES } from './records/index.js';

// What each role may do with a child. The app's services and the server both decide here. An
// account's private scope needs no role, except for attachments. An actor is:
// - `role`: null for a removed member
// - `isPrimary`: the actor is the child's `ownerId`
// - `isAuthor`: the actor wrote the record
// - `isAuthorOwner`: the record is in the shared scope, and its author is an owner

export const INVITE_ROLES = ['contributor', 'viewer'];
export const ROLES = ['owner', ...INVITE_ROLES];

const RULES_BY_ACTION = {
  'child.read': allowRoles(...ROLES),
  // Required for every push and upload.
  'child.contribute': allowRoles('owner', 'contributor'),
  // Exporting what other members wrote.
  'child.export': allowRoles('owner'),
  // The actor's Premium plan applies to the child.
  'child.subscribe': allowRoles('owner'),
  // The child counts toward the actor's quota and child limit, and the actor uploads its missing
  // data.
  'child.own': isPrimaryOwner,
  'child.delete': isPrimaryOwner,
  'child.transfer': isPrimaryOwner,
  'child.leave': (actor) => ROLES.includes(actor.role) && !isPrimaryOwner(actor),
  // Inviting, changing and removing contributors and viewers.
  'member.manage': allowRoles('owner'),
  // Promoting, demoting and removing owners.
  'owner.manage': isPrimaryOwner,
  ...Object.fromEntries(
    Object.entries(RECORD_TYPES).map(([type, { canWrite }]) => [`${type}.write`, canWrite]),
  ),
  ...Object.fromEntries(
    ATTACHMENT_TYPES.map((type) => [`${type}.delete`, RECORD_TYPES[type].canDelete]),
  ),
};

export function isAllowed(action, actor) {
  return Boolean(RULES_BY_ACTION[action](actor));
}

export function assertAllowed(action, actor) {
  if (isAllowed(action, actor)) return;
  throw new AppError('forbidden', `role ${actor.role} is not allowed the action ${action}`);
}

/** Returns the action that granting or revoking `role` needs. */
export function getRoleAction(role) {
  return role === 'owner' ? 'owner.manage' : 'member.manage';
}

/** Returns the role of a member who is added from a sibling. Only a promotion makes an owner. */
export function getSiblingRole(role) {
  return role === 'owner' ? 'contributor' : role;
}

function isPrimaryOwner({ role, isPrimary }) {
  return role === 'owner' && isPrimary;
}

function allowRoles(...roles) {
  return ({ role }) => roles.includes(role);
}
