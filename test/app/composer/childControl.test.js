import { screen } from '@testing-library/react-native';
import { listDrafts, openDraft, saveDraft } from '../../../src/services/composer/drafts.js';
import { createDevice } from '../../support/device.js';
import {
  listSavedMemories,
  openComposer,
  pickFromLibrary,
  submitComposer,
} from '../../support/features/composer.js';
import { setMembership } from '../../support/features/membership.js';
import { addChild, addMemory, createPhotoAsset, createVideoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import {
  chooseDate,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '../../support/userActions.js';

let device;
let elias;
let mira;

beforeEach(async () => {
  device = await createDevice({ plan: 'premium' });
  elias = await addChild(device, { name: 'Elias', birthDate: '2026-05-01' });
  mira = await addChild(device);
});

async function changeToElias() {
  await pressButton('Child, Mira');
  await selectOption('Elias');
  await screen.findByLabelText('Child, Elias');
}

test('saves the memory for the chosen child', async () => {
  await openComposer(device, 'Text');
  await typeText('Story', 'A first smile.');

  await changeToElias();
  await submitComposer();

  expect(await listSavedMemories(device, elias)).toMatchObject([{ body: 'A first smile.' }]);
});

test('opens the Timeline of the chosen child after Save', async () => {
  await openComposer(device, 'Text');
  await typeText('Story', 'A first smile.');

  await changeToElias();
  await submitComposer();

  expect(await screen.findByRole('button', { name: 'Elias, switch child' })).toBeOnTheScreen();
});

test('keeps a draft that the chosen child already has', async () => {
  const draft = await openDraft(device.context, { childId: elias.id });
  await saveDraft(device.context, { ...draft, memory: { ...draft.memory, body: 'Earlier' } });
  await openComposer(device, 'Text');
  await typeText('Story', 'Later');

  await changeToElias();
  await screen.findByText('1 other draft');

  const drafts = await listDrafts(device.context, elias.id);
  expect(drafts.map(({ memory }) => memory.body)).toEqual(['Later', 'Earlier']);
});

test('rejects a capture date before the birth of the chosen child', async () => {
  await openComposer(device);
  const exif = { DateTimeOriginal: '2025:12:18 20:00:00' };
  await pickFromLibrary(device, [createPhotoAsset(device, { exif })]);
  await screen.findByRole('button', { name: 'Date, December 18, 2025' });

  await changeToElias();

  expect(screen.getByText(/December 18, 2025, before Elias was born/)).toBeOnTheScreen();
});

test('warns about a chosen date before the birth of the chosen child', async () => {
  await openComposer(device, 'Text');
  await chooseDate('Date', '2026-01-05');

  await changeToElias();

  expect(screen.getByText(/before the birth date, May 1, 2026/)).toBeOnTheScreen();
});

test('shows that the family of the chosen child can see the memory', async () => {
  await setMembership(device, elias, { sharedCloud: true });
  await openComposer(device, 'Text');
  await screen.findByLabelText('Visible to, Only you');

  await changeToElias();

  expect(screen.getByRole('switch', { name: 'Private' })).toHaveTextContent(/Family/);
});

test('keeps a private memory private', async () => {
  await setMembership(device, mira, { sharedCloud: true });
  await setMembership(device, elias, { sharedCloud: true });
  await openComposer(device, 'Text');
  await pressControl('switch', 'Private');

  await changeToElias();

  expect(screen.getByRole('switch', { name: 'Private' })).toBeChecked();
});

test('applies the plan of the chosen child', async () => {
  await setMembership(device, elias, { role: 'contributor', ownerPlan: 'free' });
  await openComposer(device, 'Video');
  await changeToElias();

  await pickFromLibrary(device, [createVideoAsset(device, { durationSec: 25 })]);

  expect(await screen.findByText(/has room for videos of up to 20 seconds/)).toBeOnTheScreen();
});

test('does not offer a child that the user can only view', async () => {
  await setMembership(device, elias, { role: 'viewer' });

  await openComposer(device, 'Text');

  expect(screen.getByLabelText('Child, Mira')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Child, Mira' })).toBeNull();
});

test('does not change the child of a saved memory', async () => {
  const memory = await addMemory(device, mira);

  await renderApp(device, { initialUrl: `/memory/form?memoryId=${memory.id}` });

  expect(await screen.findByLabelText('Child, Mira')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Child, Mira' })).toBeNull();
});
