import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getLastBackup } from '../../../src/services/backup/backupStatus.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { addTextMemories, exportArchive, HTML_OPTIONS } from '../../support/features/backup.js';
import { addLetter } from '../../support/features/letters.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { deleteOriginal, getFileHash } from '../../support/storage.js';
import { pressButton, pressControl, selectOption } from '../../support/userActions.js';

let phone;
let child;

beforeEach(async () => {
  ({ device: phone, child } = await createDeviceWithChild());
});

async function waitForSharedFile() {
  const { sharedFiles } = phone.adapters.sharing;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return sharedFiles[0];
}

test('Settings says that a new journal has no backup', async () => {
  await renderApp(phone, { initialUrl: '/settings' });

  expect(await screen.findByText('Not backed up yet')).toBeVisible();
});

describe('export', () => {
  async function exportFromSettings() {
    await renderApp(phone, { initialUrl: '/settings' });
    await pressButton(/^Export journal/);
    await pressButton('Export');
    return waitForSharedFile();
  }

  test('opens the share sheet with the backup', async () => {
    expect((await exportFromSettings()).uri).toMatch(/\/Minnebo-backup-2026-06-17\.zip$/);
  });

  test('does not count as a backup before the user confirms saving it', async () => {
    await exportFromSettings();

    expect(await getLastBackup(phone.context)).toBeNull();
  });

  test('shows in Settings once the user confirms saving it', async () => {
    await exportFromSettings();

    await pressButton('I have saved the file');

    expect(await screen.findByText('June 17, 2026, to a file')).toBeVisible();
  });

  test('shows the recovery code of the letters', async () => {
    await addLetter(phone, child);

    await exportFromSettings();

    expect(await screen.findByRole('heading', { name: 'Recovery code for letters' })).toBeVisible();
  });

  test.each([
    ['Backup (JSON)', true],
    ['Pages to browse (HTML)', false],
  ])('as %s has the private switch set to %s', async (formatName, checked) => {
    await renderApp(phone, { initialUrl: '/export' });

    await selectOption(formatName);

    const name = 'Include private memories';
    expect(await screen.findByRole('switch', { name, checked })).toBeVisible();
  });

  test('as HTML counts an unlocked letter only once its switch is on', async () => {
    await addLetter(phone, child);
    phone.adapters.clock.setNow('2026-06-18T00:01');
    await addMemory(phone, child);
    await renderApp(phone, { initialUrl: '/export' });
    await selectOption('Pages to browse (HTML)');
    await screen.findByText('1 memory');

    await pressControl('switch', 'Include unlocked letters');

    expect(await screen.findByText('1 memory, 1 letter')).toBeVisible();
  });

  test('names a missing file before it exports without it', async () => {
    await deleteOriginal(
      phone,
      await addMemory(phone, child, { kind: 'photo', title: 'The beach' }),
    );
    await renderApp(phone, { initialUrl: '/export' });
    await screen.findByText('The beach');

    await pressButton('Export without the missing files');

    expect(await screen.findByText('Your file is ready')).toBeVisible();
  });
});

describe('restore', () => {
  async function chooseFileInOnboarding(exportOptions) {
    const newPhone = await createDevice();
    newPhone.adapters.documentPicker.queueArchive(await exportArchive(phone, exportOptions));
    await renderApp(newPhone);
    await pressButton(/^Restore/);
    await pressButton('Choose backup file');
  }

  test('shows what the file holds', async () => {
    await addMemory(phone, child, { kind: 'photo' });
    await addLetter(phone, child);

    await chooseFileInOnboarding();

    expect(await screen.findByText('1 memory, 1 photo, 1 letter')).toBeVisible();
  });

  test('leads from onboarding to the restored Timeline', async () => {
    await addMemory(phone, child, { title: 'The beach' });
    await chooseFileInOnboarding();

    await pressButton('Restore');
    await pressButton('Go to the Timeline');

    expect(await screen.findByText('The beach')).toBeVisible();
  });

  test('leaves no onboarding screen behind the Timeline', async () => {
    await chooseFileInOnboarding();

    await pressButton('Restore');
    await pressButton('Go to the Timeline');

    await screen.findByText('Save your first moment');
    expect(router.canGoBack()).toBe(false);
  });

  test('asks for the recovery code of the letters', async () => {
    await addLetter(phone, child);
    await chooseFileInOnboarding();

    await pressButton('Restore');

    expect(await screen.findByText(/^One letter needs your recovery code/)).toBeVisible();
  });

  test('explains why a file cannot be restored', async () => {
    await chooseFileInOnboarding(HTML_OPTIONS);

    expect(await screen.findByText(/^This is the HTML export/)).toBeVisible();
  });
});

describe('the reminder on the Timeline', () => {
  beforeEach(async () => {
    await addTextMemories(phone, child, 10);
    await renderApp(phone);
  });

  test.each([
    ['Export', 'Export journal'],
    ['Turn on sync', 'Sign in'],
  ])('leads from %s to %s', async (buttonName, name) => {
    await pressButton(buttonName);

    expect(await screen.findByRole('heading', { name })).toBeVisible();
  });

  test('can be dismissed', async () => {
    await pressButton('Hide the backup reminder');

    await waitFor(() => expect(screen.queryByText('Keep a second copy')).not.toBeOnTheScreen());
  });
});

test.each([
  ['photo', 'Minnebo-2026-06-17.jpg'],
  ['video', 'Minnebo-2026-06-17.mp4'],
])('Memory Detail shares the original of a %s as %s', async (kind, expectedName) => {
  const memory = await addMemory(phone, child, { kind });
  await renderApp(phone, { initialUrl: `/memory/${memory.id}` });

  await pressButton(`Share ${kind}`);

  const { uri } = await waitForSharedFile();
  const expectedHash = await getFileHash(phone, memory.media[0].localPath);
  expect(uri.split('/').at(-1)).toBe(expectedName);
  expect(await phone.adapters.files.getFileHash(uri)).toBe(expectedHash);
});
