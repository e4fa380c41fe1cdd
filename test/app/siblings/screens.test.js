import { screen, waitFor } from '@testing-library/react-native';
import { buildJpeg } from '../../fakes/media/mediaFiles.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { exportArchive, restoreArchive } from '../../support/features/backup.js';
import { openComposer, submitComposer } from '../../support/features/composer.js';
import { choosePhotos, finishImport } from '../../support/features/photoImport.js';
import {
  addLinkedMemories,
  createDeviceWithSiblings,
  listMemories,
} from '../../support/features/siblings.js';
import { addChild, addMemory, createPhotoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { signInDevice, syncDevice } from '../../support/sync.js';
import {
  editMemory,
  listRows,
  OWNER_EMAIL,
  saveRow,
  startOwnerScenario,
} from '../../support/syncScenario.js';
import {
  chooseDate,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '../../support/userActions.js';

const OFFER = 'You have two journals for Mira. You can merge them and keep everything.';

describe('with a sibling', () => {
  let scenario;
  let phone;
  let sibling;

  beforeEach(async () => {
    scenario = await createDeviceWithSiblings();
    ({ phone, sibling } = scenario);
  });

  const shareSibling = () => saveRow(phone, 'child', { ...sibling, sharedCloud: true });

  async function selectSibling() {
    await pressButton('Child, Mira');
    await pressControl('switch', 'Leo');
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Child, Mira and Leo' });
  }

  test('the Composer saves for both, with the Private switch if only the sibling is shared', async () => {
    await shareSibling();
    await openComposer(phone, 'Text');
    await typeText('Story', 'We baked.');
    await selectSibling();

    await pressControl('switch', 'Private');
    await submitComposer();

    expect(await listMemories(phone, sibling)).toMatchObject([
      { body: 'We baked.', isPrivate: true },
    ]);
  });

  test('the Composer names a sibling who was born after the date', async () => {
    await openComposer(phone, 'Text');
    await chooseDate('Date', '2026-01-31');

    await selectSibling();

    expect(
      await screen.findByText('Leo was born after this date, on February 1, 2026.'),
    ).toBeOnTheScreen();
  });

  test('the import gives a sibling the photos from birth on that the journal lacks', async () => {
    const bytes = buildJpeg({ width: 64, height: 48 });
    await addMemory(phone, sibling, {
      kind: 'photo',
      assets: [createPhotoAsset(phone, { bytes })],
    });
    await choosePhotos(phone, [
      createPhotoAsset(phone, { fileName: '2026-01-31.jpg' }),
      createPhotoAsset(phone, { fileName: '2026-02-01.jpg' }),
      createPhotoAsset(phone, { fileName: '2026-03-01.jpg', bytes }),
    ]);

    await pressControl('switch', 'Leo');
    await finishImport();

    expect(await listMemories(phone, scenario.child)).toHaveLength(3);
    expect(await listMemories(phone, sibling)).toMatchObject([
      { title: 'A quiet morning' },
      { date: '2026-02-01' },
    ]);
  });

  test('the import gives a sibling a photo that only the selected child has', async () => {
    const bytes = buildJpeg({ width: 64, height: 48 });
    await addMemory(phone, scenario.child, {
      kind: 'photo',
      assets: [createPhotoAsset(phone, { bytes })],
    });
    await choosePhotos(phone, [
      createPhotoAsset(phone, { fileName: '2026-03-01 (1).jpg', bytes }),
      createPhotoAsset(phone, { fileName: '2026-03-01 (2).jpg' }),
    ]);

    await pressControl('switch', 'Leo');
    await finishImport();

    expect(await listMemories(phone, sibling)).toMatchObject([{ media: [{}, {}] }]);
    expect(await listMemories(phone, scenario.child)).toMatchObject([
      { media: [{}] },
      { media: [{}] },
    ]);
  });

  test('an edit names the other child', async () => {
    const [memory] = await addLinkedMemories(scenario);

    await renderApp(phone, { initialUrl: `/memory/form?memoryId=${memory.id}` });

    expect(await screen.findByText('Your changes also apply to Leo.')).toBeOnTheScreen();
  });

  test('an edit of a private memory says that the other family sees it', async () => {
    await shareSibling();
    const [memory, linkedMemory] = await addLinkedMemories(scenario, { isPrivate: true });
    await editMemory(phone, linkedMemory, { isPrivate: false });

    await renderApp(phone, { initialUrl: `/memory/form?memoryId=${memory.id}` });

    expect(await screen.findByText(/Leo’s family sees them/)).toBeOnTheScreen();
  });

  test('Undo undeletes a memory for every child', async () => {
    const [memory] = await addLinkedMemories(scenario);
    await renderApp(phone, { initialUrl: `/memory/${memory.id}` });
    await pressButton('Delete');
    await screen.findByText('Delete it for Mira and Leo?');
    await pressButton('Delete for all');

    await pressButton('Undo');

    await screen.findByText('A quiet morning');
    expect(await listRows(phone, 'memory')).toMatchObject([
      { deletedAt: null },
      { deletedAt: null },
    ]);
  });

  test('a move asks whether the family may see the memory', async () => {
    await shareSibling();
    const memory = await addMemory(phone, scenario.child);
    await renderApp(phone, { initialUrl: `/memory/${memory.id}` });
    await pressButton('Add or move to another child');
    await selectOption('Move it');
    await pressButton('Move memory');
    await screen.findByText('Choose whether the family may see this.');

    await selectOption('No, keep it private');
    await pressButton('Move memory');

    await screen.findByText('Moved to Leo’s journal');
    expect(await listRows(phone, 'memory')).toMatchObject([
      { childId: sibling.id, isPrivate: true },
    ]);
  });

  test('the child’s settings merge journals with different names', async () => {
    await renderApp(phone, { initialUrl: `/child/form?childId=${scenario.child.id}` });
    await pressButton('Merge with another journal');
    await selectOption('Leo');

    await pressButton('Merge journals');

    await screen.findByText('The two journals are now one');
    expect(await listRows(phone, 'child')).toHaveLength(1);
  });
});

test('offers the merge after a sign-in, and then shows one Timeline', async () => {
  const { server, phone, child } = await startOwnerScenario();
  await addMemory(phone, child, { title: 'Old phone' });
  await syncDevice(phone);
  const newPhone = await createDevice({ server });
  await addMemory(newPhone, await addChild(newPhone), { title: 'New phone' });
  await signInDevice(newPhone, server, OWNER_EMAIL);
  await renderApp(newPhone);

  await pressButton('Merge');
  await pressButton('Merge journals');

  expect(await screen.findByText('Old phone')).toBeOnTheScreen();
  expect(await screen.findByText('New phone')).toBeOnTheScreen();
  await waitFor(async () => expect(await listRows(newPhone, 'child')).toHaveLength(1));
});

test('offers the merge after a restore', async () => {
  const { device } = await createDeviceWithChild({ now: '2026-06-01T12:00:00' });
  const { device: newPhone } = await createDeviceWithChild();
  await restoreArchive(newPhone, await exportArchive(device));

  await renderApp(newPhone);

  expect(await screen.findByText(OFFER)).toBeOnTheScreen();
});
