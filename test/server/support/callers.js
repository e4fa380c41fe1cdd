import { addMember, createClient, signInClient } from '../../support/server/serverClient.js';

export const CALLERS = [
  'owner',
  'second owner',
  'contributor',
  'viewer',
  'removed member',
  'unrelated account',
  'no token',
];

export async function createCaller(server, callerName, family) {
  if (callerName === 'owner') return family.owner;
  if (callerName === 'second owner') return addMember(server, family, 'owner');
  if (callerName === 'no token') return createClient(server.url);
  if (callerName === 'unrelated account') return signInClient(server);
  if (callerName !== 'removed member') return addMember(server, family, callerName);
  const member = await addMember(server, family, 'contributor');
  await family.owner.fetchBody('DELETE', `/members/${member.membershipId}`);
  return member;
}
