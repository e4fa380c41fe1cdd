import { screen } from '@testing-library/react-native';
import { generateDueRecaps } from '../../../src/services/recaps/generation.js';
import { sendRecap } from '../../../src/services/recaps/sending.js';
import { startSharedScenario } from '../../support/features/family.js';
import { addMemories, listRecaps } from '../../support/features/recaps.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevices } from '../../support/sync.js';
import { OWNER_EMAIL } from '../../support/syncScenario.js';

const CONTRIBUTOR_ROUTES = ['/memory/form?childId=:childId', '/photo-import'];
const OWNER_ROUTES = [
  '/memory/form?memoryId=:memoryId',
  '/child/form?childId=:childId',
  '/child/delete?childId=:childId',
  '/invite?childId=:childId',
  '/sibling-members?childId=:childId',
  '/milestone/form',
  '/recap/form?id=:recapId',
  '/letter/form?childId=:childId',
  '/yearbook',
  '/yearbook/form',
];

/** Returns the `member` of a Premium owner's child, and the `ids` of records that they can read. */
async function startLinkScenario(role) {
  const { server, owner, member, child } = await startSharedScenario(role);
  await server.grantPremium(OWNER_EMAIL, '2030-01-01');
  owner.adapters.billing.setPlan('premium');
  const [memory] = await addMemories(owner, child);
  await generateDueRecaps(owner.context);
  const [recap] = await listRecaps(owner, child, 'week');
  await sendRecap(owner.context, recap.id);
  await syncDevices(owner, member);
  return { member, ids: { childId: child.id, memoryId: memory.id, recapId: recap.id } };
}

test.each([
  ...[...CONTRIBUTOR_ROUTES, ...OWNER_ROUTES].map((route) => ['viewer', route]),
  ...OWNER_ROUTES.map((route) => ['contributor', route]),
])('a %s who opens %s is refused', async (role, route) => {
  const { member, ids } = await startLinkScenario(role);
  const initialUrl = route.replace(/:(\w+)/, (placeholder, name) => ids[name]);

  await renderApp(member, { initialUrl });

  expect(await screen.findByText('You cannot do that in this journal.')).toBeOnTheScreen();
});
