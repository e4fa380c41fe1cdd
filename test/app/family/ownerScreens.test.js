import { screen } from '@testing-library/react-native';
import { updateDisplayName } from '../../../src/services/account/account.js';
import { generateDueRecaps } from '../../../src/services/recaps/generation.js';
import { sendRecap, withdrawRecap } from '../../../src/services/recaps/sending.js';
import { runSync } from '../../../src/services/sync/index.js';
import { addRecap } from '../../support/features/backup.js';
import { MEMBER_EMAIL, startSharedScenario } from '../../support/features/family.js';
import { addLetter, UNLOCK_TIME } from '../../support/features/letters.js';
import { hasOriginal } from '../../support/features/originals.js';
import { startOwnersScenario } from '../../support/features/owners.js';
import { addMemories, listRecaps } from '../../support/features/recaps.js';
import { addYearbook, editChapter } from '../../support/features/yearbooks.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { syncDevices } from '../../support/sync.js';
import { changeRole, removeMember } from '../../support/syncScenario.js';
import { pressButton, selectOption } from '../../support/userActions.js';

async function startNamedOwners() {
  const scenario = await startOwnersScenario();
  await updateDisplayName(scenario.phone.context, 'Elin');
  await updateDisplayName(scenario.secondOwner.context, 'Jonas');
  await syncDevices(scenario.phone, scenario.secondOwner);
  return scenario;
}

test("a promotion first shows the member's address", async () => {
  const { owner } = await startSharedScenario('viewer');
  await renderApp(owner, { initialUrl: '/family' });

  await pressButton('Mormor, Viewer');
  await selectOption('Owner');
  expect(await screen.findByText(/Check that this is the right person/)).toHaveTextContent(
    MEMBER_EMAIL,
    { exact: false },
  );
  await pressButton('Make owner');

  expect(await screen.findByRole('button', { name: 'Mormor, Owner' })).toBeOnTheScreen();
});

test('a second owner can invite and leave, but not manage the primary owner', async () => {
  const { secondOwner } = await startNamedOwners();

  await renderApp(secondOwner, { initialUrl: '/family' });

  expect(await screen.findByText('Primary owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Primary owner/ })).toBeNull();
  expect(screen.getByRole('button', { name: /Invite family/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Leave Mira’s journal' })).toBeOnTheScreen();
});

test.each(['/child/delete', '/delete-all-data'])('%s offers a transfer', async (initialUrl) => {
  const { phone } = await startNamedOwners();
  await renderApp(phone, { initialUrl });

  await pressButton(/Hand Mira’s journal over to Jonas/);
  await pressButton('Hand over');

  expect(await screen.findByText('Jonas is now the primary owner')).toBeOnTheScreen();
});

test('a transfer first offers to download the originals that only the server has', async () => {
  const { phone, secondOwner, child } = await startNamedOwners();
  const memory = await addMemory(secondOwner, child, { kind: 'photo' });
  await syncDevices(secondOwner);
  phone.adapters.network.failRequests('GET /media');
  await runSync(phone.context);
  await renderApp(phone, { initialUrl: '/child/delete' });
  await pressButton(/Hand Mira’s journal over to Jonas/);
  await screen.findByText('Download what is missing first?');
  phone.adapters.network.clearInterceptors();

  await pressButton('Download first');

  await screen.findByRole('button', { name: 'Hand over' });
  expect(await hasOriginal(phone, memory)).toBe(true);
});

test('a second owner is not offered to delete the journal', async () => {
  const { secondOwner, child } = await startOwnersScenario();

  await renderApp(secondOwner, { initialUrl: `/child/form?childId=${child.id}` });

  await screen.findByDisplayValue('Mira');
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

test('Settings says whose Premium covers the child, and what a purchase would add', async () => {
  const { secondOwner } = await startNamedOwners();

  await renderApp(secondOwner, { initialUrl: '/settings' });

  expect(
    await screen.findByText(
      'Mira’s journal has Premium through Elin. If you subscribe, it only adds Premium to journals that you start yourself.',
    ),
  ).toBeOnTheScreen();
});

test('a recap of a period that the other owner has sent leads to theirs', async () => {
  const { phone, secondOwner, child } = await startNamedOwners();
  await addMemories(phone, child);
  await syncDevices(phone, secondOwner);
  await generateDueRecaps(phone.context);
  await generateDueRecaps(secondOwner.context);
  const [ownRecap] = await listRecaps(phone, child);
  await sendRecap(secondOwner.context, (await listRecaps(secondOwner, child))[0].id);
  await syncDevices(secondOwner, phone);
  await renderApp(phone, { initialUrl: `/recap/${ownRecap.id}` });

  await pressButton('Show it');

  expect(await screen.findByText(/^Jonas sent this recap/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /family/ })).toBeNull();
});

test('a removed owner opens their letters, and cannot write another', async () => {
  const { phone, secondOwner, child } = await startOwnersScenario();
  await addLetter(secondOwner, child);
  await removeMember(phone, secondOwner);
  await syncDevices(secondOwner);
  secondOwner.adapters.clock.setNow(UNLOCK_TIME);
  await renderApp(secondOwner);

  await pressButton('Show my letters');

  expect(await screen.findByText('For your birthday')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Write/ })).toBeNull();
});

test.each([
  ['removed', removeMember, 'Show my texts'],
  ['demoted', (owner, member) => changeRole(owner, member, 'viewer'), 'My texts, 2 texts'],
])('a %s owner reads their yearbook and recap texts', async (status, endOwnership, buttonName) => {
  const { phone, secondOwner, child } = await startOwnersScenario();
  await editChapter(secondOwner, await addYearbook(secondOwner, child), { text: 'You swam.' });
  const memory = await addMemory(secondOwner, child);
  await addRecap(secondOwner, memory, { story: 'A sunny month.', isStoryEdited: true });
  await endOwnership(phone, secondOwner);
  await syncDevices(secondOwner);
  await renderApp(secondOwner, { initialUrl: '/collections' });

  await pressButton(buttonName);

  expect(await screen.findByText('You swam.')).toBeOnTheScreen();
  expect(screen.getByText('A sunny month.')).toBeOnTheScreen();
});

test('a demoted owner is told that the family still sees a recap that they hid', async () => {
  const { phone, secondOwner, child } = await startOwnersScenario();
  await addMemories(secondOwner, child);
  await generateDueRecaps(secondOwner.context);
  const [recap] = await listRecaps(secondOwner, child);
  await sendRecap(secondOwner.context, recap.id);
  await syncDevices(secondOwner);
  await withdrawRecap(secondOwner.context, recap.id);
  await changeRole(phone, secondOwner, 'contributor');
  await syncDevices(secondOwner);

  await renderApp(secondOwner);

  expect(await screen.findByText(/^The family still sees 1 thing/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
