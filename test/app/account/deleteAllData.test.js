import { screen } from '@testing-library/react-native';
import { signOut } from '../../../src/services/account/account.js';
import { deleteAllData } from '../../../src/services/account/deleteAllData.js';
import { listChildren } from '../../../src/services/children/children.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { getSetting, updateSettings } from '../../../src/services/settings.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { startContributionScenario, startSharedScenario } from '../../support/features/family.js';
import { addLetter } from '../../support/features/letters.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { countMediaRows, waitForFileCount } from '../../support/server/serverInspection.js';
import {
  countMediaFiles,
  listAllRows,
  listCachedNames,
  readDatabaseFiles,
} from '../../support/storage.js';
import { createSyncedDevice, signInWithCode, syncDevice } from '../../support/sync.js';
import { listTitles, OWNER_EMAIL, startOwnerScenario } from '../../support/syncScenario.js';
import { pressButton, typeText } from '../../support/userActions.js';

/** Returns `{ server, phone }` with a shared photo, a private photo and a letter, all synced. */
async function startJournalScenario() {
  const { server, phone, child } = await startOwnerScenario();
  await addMemory(phone, child, { kind: 'photo', title: 'First snow' });
  await addMemory(phone, child, { kind: 'photo', title: 'A hard night', isPrivate: true });
  await addLetter(phone, child);
  await syncDevice(phone);
  return { server, phone };
}

function deleteDeviceData({ context }) {
  return deleteAllData(context, { confirmationText: 'DELETE' });
}

async function createDeviceWithUndeletableCacheFile(fileName) {
  const device = await createDevice();
  const { files } = device.adapters;
  await addChild(device);
  await files.writeText(files.getCacheUri(fileName), 'content');
  jest.spyOn(files, 'deleteFile').mockRejectedValue(new Error('EACCES'));
  return device;
}

async function submitDeletionForm(device, confirmationText = 'DELETE') {
  await renderApp(device, { initialUrl: '/delete-all-data' });
  await typeText('Type “DELETE” to confirm', confirmationText);
  await pressButton('Delete permanently');
}

describe('on the server', () => {
  test('deletes the journal and its media', async () => {
    const { server, phone } = await startJournalScenario();

    await deleteDeviceData(phone);

    expect(await listChildren((await createSyncedDevice(server, OWNER_EMAIL)).context)).toEqual([]);
    await waitForFileCount(server, '', 0);
  });

  test('ends the access of the members', async () => {
    const { owner, member } = await startSharedScenario('viewer');

    await deleteDeviceData(owner);
    await syncDevice(member);

    expect(await listChildren(member.context)).toMatchObject([{ accessStatus: 'removed' }]);
  });

  test('leaves the memories of a contributor with the owner', async () => {
    const { owner, member } = await startContributionScenario();

    await deleteDeviceData(member);
    await syncDevice(owner);

    expect(await listTitles(owner)).toEqual(['At the lake']);
  });

  test('asks first if another family still has a memory that the user deleted', async () => {
    const { member, memory } = await startContributionScenario();
    await deleteMemory(member.context, memory.id);

    await expect(deleteDeviceData(member)).rejects.toMatchObject({
      code: 'confirmation_required',
      details: { reason: 'unsentPrivacyChanges' },
    });
  });

  test('asks first if the journal belongs to another account than the signed-in one', async () => {
    const { server, phone } = await startJournalScenario();
    await signInWithCode(phone, server, 'jonas@example.test');

    await expect(deleteDeviceData(phone)).rejects.toMatchObject({
      code: 'confirmation_required',
      details: { reason: 'otherAccount' },
    });
  });
});

describe('on the device', () => {
  test('empties every table', async () => {
    const { phone } = await startJournalScenario();

    await deleteDeviceData(phone);

    expect(await listAllRows(phone)).toEqual([]);
  });

  test('leaves no text in the database files', async () => {
    const { phone } = await startJournalScenario();

    await deleteDeviceData(phone);

    expect(readDatabaseFiles(phone).match(/First snow|Mira|elin@example/g)).toBeNull();
  });

  test('deletes the media files', async () => {
    const { phone } = await startJournalScenario();

    await deleteDeviceData(phone);

    expect(await countMediaFiles(phone)).toBe(0);
  });

  test('deletes the token, the letter keys and the recovery code', async () => {
    const { phone } = await startJournalScenario();

    await deleteDeviceData(phone);

    expect([...phone.adapters.secureStore.values.keys()]).toEqual([]);
  });

  test('deletes everything in the cache except the bundled assets', async () => {
    const device = await createDevice();
    const { files } = device.adapters;
    for (const filePath of ['yearbook/Mira.pdf', 'export.zip', 'ExponentAsset-1.ttf']) {
      await files.writeText(files.getCacheUri(filePath), 'content');
    }

    await deleteDeviceData(device);

    expect(await listCachedNames(device, '')).toEqual(['ExponentAsset-1.ttf']);
  });

  test('ignores a cache entry of the operating system that cannot be deleted', async () => {
    const device = await createDeviceWithUndeletableCacheFile('com.apple.dyld');

    expect(await deleteDeviceData(device)).toMatchObject({ isCacheCleared: true });
  });

  test('completes on a retry after a local failure', async () => {
    const { phone } = await startJournalScenario();
    jest.spyOn(phone.adapters.files, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));
    await expect(deleteDeviceData(phone)).rejects.toMatchObject({ code: 'deletion_incomplete' });

    await deleteDeviceData(phone);

    expect(await listChildren(phone.context)).toEqual([]);
  });
});

describe('the screen', () => {
  test('confirms the deletion on the onboarding screen', async () => {
    const { phone } = await startJournalScenario();

    await submitDeletionForm(phone);

    expect(await screen.findByText('Welcome to Minnebo')).toBeOnTheScreen();
    expect(
      screen.getByText('Your account and the data on this phone are deleted'),
    ).toBeOnTheScreen();
  });

  test('accepts the word in lower case with spaces', async () => {
    const { device } = await createDeviceWithChild();

    await submitDeletionForm(device, ' delete ');

    expect(await screen.findByText('Welcome to Minnebo')).toBeOnTheScreen();
  });

  test('asks for the word in the language of the app', async () => {
    const { device } = await createDeviceWithChild({ plan: 'free' });
    await updateSettings(device.context, { language: 'sv' });
    await renderApp(device, { initialUrl: '/delete-all-data' });

    await typeText(/RADERA/, 'DELETE');
    await pressButton(/^Radera/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/RADERA/);
    expect(await listChildren(device.context)).toHaveLength(1);
  });

  test('says that the server is unreachable, and changes nothing', async () => {
    const { phone } = await startJournalScenario();
    phone.adapters.network.failRequests('DELETE /account/data');

    await submitDeletionForm(phone);

    expect(await screen.findByText(/^The server could not be reached/)).toBeOnTheScreen();
    expect(await listTitles(phone)).toEqual(['First snow', 'A hard night']);
    expect(await getSetting(phone.context, 'isSyncEnabled')).toBe(true);
  });

  test('says that a cached file could not be deleted', async () => {
    const device = await createDeviceWithUndeletableCacheFile('export.zip');

    await submitDeletionForm(device);

    expect(await screen.findByText(/temporary files could not be deleted/)).toBeOnTheScreen();
    expect(screen.queryByText('The data on this phone is deleted')).not.toBeOnTheScreen();
  });

  test('while signed out, asks first and claims only the local deletion', async () => {
    const { server, phone } = await startJournalScenario();
    await signOut(phone.context);

    await submitDeletionForm(phone);
    await pressButton('Delete anyway');

    expect(await screen.findByText('The data on this phone is deleted')).toBeOnTheScreen();
    expect(countMediaRows(server, 'shared')).toBe(2);
  });
});
