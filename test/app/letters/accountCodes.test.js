import {
  countKeylessLetters,
  getRecoveryCode,
  recoverLetterKeys,
} from '../../../src/services/letters/keys.js';
import {
  exportArchive,
  readExportedText,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import { addLetter, createDeviceWithLetter } from '../../support/features/letters.js';
import { dumpDatabase } from '../../support/storage.js';
import { joinFamily, signInDevice, syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  expectNoFurtherChange,
  OWNER_EMAIL,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let server;
let phone;
let child;
let savedCode;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  await addLetter(phone, child);
  savedCode = await getRecoveryCode(phone.context);
});

/** Returns `{ device, code }` for a phone that had a letter and a code before it signed in. */
async function addPhoneWithOwnCode() {
  const { device, code } = await createDeviceWithLetter({}, { server });
  await signInDevice(device, server, OWNER_EMAIL);
  await syncDevices(phone, device, phone);
  return { device, code };
}

/** Restores an export of `device` on a phone without an account, and enters `code` there. */
async function restoreBackupWithCode(device, code) {
  const newPhone = await restoreOnNewPhone(await exportArchive(device));
  await recoverLetterKeys(newPhone.context, code);
  return newPhone;
}

async function expectExportToOpen(device, code) {
  expect(await countKeylessLetters((await restoreBackupWithCode(device, code)).context)).toBe(0);
}

test('a new phone shows the saved code', async () => {
  await syncDevice(phone);

  const newPhone = await addOwnerPhone(server);

  expect(await getRecoveryCode(newPhone.context)).toBe(savedCode);
});

test("the saved code opens a new phone's export", async () => {
  await syncDevice(phone);
  const newPhone = await addOwnerPhone(server);

  await addLetter(newPhone, child);

  await expectExportToOpen(newPhone, savedCode);
});

test("each of two phones' codes opens the other's export", async () => {
  const { device, code } = await addPhoneWithOwnCode();

  await expectExportToOpen(device, savedCode);
  await expectExportToOpen(phone, code);
  await expectNoFurtherChange(phone, device);
});

test('a code that was not entered still opens an export of the restored journal', async () => {
  const { code } = await addPhoneWithOwnCode();

  const restoredPhone = await restoreBackupWithCode(phone, code);

  await expectExportToOpen(restoredPhone, savedCode);
});

test('a rolled-back server gets the code again', async () => {
  const backupDirectory = await server.createBackup();
  await syncDevice(phone);
  await server.restoreBackup(backupDirectory);

  await signInDevice(phone, server, OWNER_EMAIL);
  await syncDevice(phone);

  expect(await getRecoveryCode((await addOwnerPhone(server)).context)).toBe(savedCode);
});

test('neither the database nor an export holds a code', async () => {
  const { device } = await addPhoneWithOwnCode();

  const storedText = (await dumpDatabase(device)) + (await readExportedText(device));

  expect(storedText.includes(savedCode.replaceAll('-', ''))).toBe(false);
});

test('a family member receives no code', async () => {
  const member = await joinFamily({ server, owner: phone, child, role: 'contributor' });

  expect([...member.adapters.secureStore.values.keys()]).toEqual(['sessionToken']);
});
