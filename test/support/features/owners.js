import { getUserId } from '../../../src/services/common/access.js';
import { transferChild } from '../../../src/services/family/members.js';
import { joinFamily } from '../sync.js';
import { OTHER_EMAIL, startOwnerScenario } from '../syncScenario.js';

/** Adds the device of a `secondOwner` on the free plan to `startOwnerScenario`. */
export async function startOwnersScenario() {
  const { server, phone, child } = await startOwnerScenario();
  const secondOwner = await joinFamily({
    server,
    owner: phone,
    child,
    role: 'owner',
    email: OTHER_EMAIL,
  });
  return { server, phone, child, secondOwner };
}

export async function transferToMember(owner, { context, membershipId }, child) {
  const member = { id: membershipId, childId: child.id, userId: await getUserId(context) };
  await transferChild(owner.context, member);
}
