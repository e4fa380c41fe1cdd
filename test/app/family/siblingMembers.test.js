import { screen } from '@testing-library/react-native';
import {
  addSiblingMembers,
  listSiblingMembers,
} from '../../../src/services/family/siblingMembers.js';
import { startViewerScenario } from '../../support/features/viewerScenario.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { joinFamily, syncDevice } from '../../support/sync.js';
import { findMemory, listTitles, OWNER_EMAIL } from '../../support/syncScenario.js';
import { pressButton, pressControl, selectOption } from '../../support/userActions.js';

let server;
let phone;
let child;
let viewer;
let sibling;
let memory;

beforeEach(async () => {
  ({ server, phone, child, viewer } = await startViewerScenario());
  sibling = await addChild(phone, { name: 'Elias' });
  memory = await addMemory(phone, sibling, { title: 'Home at last' });
});

function addMembers(members, earlierVisibility) {
  const membershipIds = members.map((member) => member.membershipId);
  return addSiblingMembers(phone.context, {
    childId: sibling.id,
    membershipIds,
    earlierVisibility,
  });
}

test("the invite form adds a sibling's member without a code", async () => {
  await renderApp(phone, { initialUrl: '/family' });

  await pressButton(/Invite family/);
  await pressButton(/Add from a sibling/);
  await pressControl('switch', 'viewer@example.test');
  await selectOption('Share them');
  await pressButton('Add to journal');

  expect(
    await screen.findByRole('button', { name: 'viewer@example.test, Viewer' }),
  ).toBeOnTheScreen();
});

test.each([
  ['shared', ['Home at last']],
  ['private', []],
])('with earlierVisibility %s, the member gets %j', async (earlierVisibility, expectedTitles) => {
  await addMembers([viewer], earlierVisibility);
  await syncDevice(viewer);

  expect(await listTitles(viewer)).toEqual(expectedTitles);
});

test('an added member is no longer offered', async () => {
  await addMembers([viewer], 'shared');

  expect(await listSiblingMembers(phone.context, sibling.id)).toEqual([]);
});

test('the free member limit needs Premium', async () => {
  const contributor = await joinFamily({ server, owner: phone, child, role: 'contributor' });
  await server.grantPremium(OWNER_EMAIL, '2020-01-01');

  await expect(addMembers([viewer, contributor], 'shared')).rejects.toMatchObject({
    code: 'premium_required',
  });
});

test('changes no memory while offline', async () => {
  phone.adapters.network.setOnline(false);

  await expect(addMembers([viewer], 'private')).rejects.toMatchObject({ code: 'offline' });

  expect((await findMemory(phone, memory)).isPrivate).toBe(false);
});
