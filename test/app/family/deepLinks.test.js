import { screen } from '@testing-library/react-native';
import { startSharedScenario } from '../../support/family.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevices } from '../../support/sync.js';
import { OWNER_EMAIL } from '../../support/syncScenario.js';

const CONTRIBUTOR_ROUTES = ['/memory/form?childId=:childId', '/photo-import'];
const OWNER_ROUTES = [
  '/memory/form?memoryId=:memoryId',
  '/child/form?childId=:childId',
  '/child/delete?childId=:childId',
  '/invite?childId=:childId',
  '/milestone/form',
  '/letter',
  '/letter/form?childId=:childId',
  '/yearbook',
  '/yearbook/form',
];

test.each([
  ...[...CONTRIBUTOR_ROUTES, ...OWNER_ROUTES].map((route) => ['viewer', route]),
  ...OWNER_ROUTES.map((route) => ['contributor', route]),
])('a %s who opens %s is refused', async (role, route) => {
  const { server, owner, member, child } = await startSharedScenario(role);
  await server.grantPremium(OWNER_EMAIL, '2030-01-01');
  const memory = await addMemory(owner, child);
  await syncDevices(owner, member);
  const initialUrl = route.replace(':childId', child.id).replace(':memoryId', memory.id);

  await renderApp(member, { initialUrl });

  expect(
    await screen.findByText('Your role in this journal does not allow that.'),
  ).toBeOnTheScreen();
});
