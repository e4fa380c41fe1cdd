import { waitFor } from '@testing-library/react-native';
import { recoverLetterKeys } from '../../../src/services/letters/keys.js';
import { deleteLetter, getLetter } from '../../../src/services/letters/letters.js';
import { startApiServer } from '../../support/apiServer.js';
import {
  addLetter,
  clearSecureStore,
  createDeviceWithLetter,
  UNLOCK_TIME,
} from '../../support/features/letters.js';
import { renderApp } from '../../support/renderApp.js';
import { dumpDatabase } from '../../support/storage.js';
import {
  createSyncedDevice,
  joinFamily,
  signInDevice,
  syncDevice,
  syncDevices,
} from '../../support/sync.js';
import {
  addOwnerPhone,
  expectConvergence,
  listRows,
  OTHER_EMAIL,
  OWNER_EMAIL,
  startOwnerScenario,
  switchAccount,
} from '../../support/syncScenario.js';

const BODY = 'You fell asleep in the blueberries.';

async function startLetterScenario() {
  const scenario = await startOwnerScenario();
  const letter = await addLetter(scenario.phone, scenario.child);
  await syncDevice(scenario.phone);
  return { ...scenario, letter };
}

async function readBodyOnUnlockDate(device, letter) {
  device.adapters.clock.setNow(UNLOCK_TIME);
  return (await getLetter(device.context, letter.id)).body;
}

test('a letter opens on a new phone without the recovery code', async () => {
  const { server, phone, letter } = await startLetterScenario();

  const newPhone = await addOwnerPhone(server);

  expect(await readBodyOnUnlockDate(newPhone, letter)).toBe(BODY);
  await expectConvergence(phone, newPhone);
});

test('signing in after a phone transfer brings the key back', async () => {
  const { server, phone, letter } = await startLetterScenario();
  clearSecureStore(phone);

  await signInDevice(phone, server, OWNER_EMAIL);
  await syncDevice(phone);

  expect(await readBodyOnUnlockDate(phone, letter)).toBe(BODY);
});

test('an unacknowledged push and a pull leave the key in no table', async () => {
  const { server, phone, child } = await startOwnerScenario();
  const letter = await addLetter(phone, child);
  const key = await phone.context.secureStore.getValue(`letterKey.${letter.id}`);
  phone.adapters.network.dropResponses('POST /sync/private/push', { times: 1 });

  await expect(syncDevice(phone)).rejects.toMatchObject({ code: 'server_unreachable' });
  const otherPhone = await addOwnerPhone(server);

  expect(await dumpDatabase(phone)).not.toContain(key);
  expect(await dumpDatabase(otherPhone)).not.toContain(key);
});

test('a letter keeps its key when another account gives it a new ID', async () => {
  const { server, phone } = await startLetterScenario();

  await switchAccount(phone, server, OTHER_EMAIL);

  const newPhone = await createSyncedDevice(server, OTHER_EMAIL);
  const [letter] = await listRows(newPhone, 'letter');
  expect(await readBodyOnUnlockDate(newPhone, letter)).toBe(BODY);
});

test('a key that the recovery code unwraps reaches the other phones', async () => {
  const server = await startApiServer();
  const { device, letter, code } = await createDeviceWithLetter({}, { server });
  clearSecureStore(device);
  await signInDevice(device, server, OWNER_EMAIL);
  await syncDevice(device);
  const otherPhone = await addOwnerPhone(server);

  await recoverLetterKeys(device.context, code);
  await syncDevices(device, otherPhone);

  expect(await readBodyOnUnlockDate(otherPhone, letter)).toBe(BODY);
});

test('a family member receives no letter', async () => {
  const { server, phone, child } = await startLetterScenario();

  const contributor = await joinFamily({ server, owner: phone, child, role: 'contributor' });

  expect(await listRows(contributor, 'letter')).toEqual([]);
});

test('the app deletes the key of a letter that another phone deleted', async () => {
  const { server, phone, letter } = await startLetterScenario();
  const otherPhone = await addOwnerPhone(server);
  const hasKey = () => otherPhone.adapters.secureStore.values.has(`letterKey.${letter.id}`);
  expect(hasKey()).toBe(true);
  await deleteLetter(phone.context, letter.id);
  await syncDevice(phone);

  await renderApp(otherPhone);

  await waitFor(() => expect(hasKey()).toBe(false));
});
