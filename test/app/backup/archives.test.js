import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { i18n } from '../../../src/i18n/index.js';
import { openBackup } from '../../../src/services/backup/restore/restoreBackup.js';
import { getErrorMessage } from '../../../src/utils/errors.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import {
  editArchive,
  editManifestText,
  exportArchive,
  HTML_OPTIONS,
  restoreArchive,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { countMediaFiles, listCachedNames } from '../../support/storage.js';
import { findMemory, readJournal } from '../../support/syncScenario.js';

const UNKNOWN_ID = '01900000-0000-7000-8000-000000000000';

let phone;
let memory;
let archiveUri;
let newPhone;

beforeEach(async () => {
  const source = await createDeviceWithChild();
  phone = source.device;
  memory = await addMemory(phone, source.child, { kind: 'photo', body: 'Två\nrader' });
  archiveUri = await exportArchive(phone);
  newPhone = await createDevice();
});

function wrapFiles(directory, wrapperName) {
  const names = fs.readdirSync(directory);
  fs.mkdirSync(path.join(directory, wrapperName), { recursive: true });
  for (const name of names) {
    fs.renameSync(path.join(directory, name), path.join(directory, wrapperName, name));
  }
}

function addMacOsFiles(directory) {
  wrapFiles(directory, 'backup');
  fs.mkdirSync(path.join(directory, '__MACOSX/backup'), { recursive: true });
  fs.writeFileSync(path.join(directory, '__MACOSX/backup/._memories.json'), 'resource fork');
  fs.writeFileSync(path.join(directory, '.DS_Store'), 'view settings');
}

function editManifest(mutateManifest) {
  return editArchive(phone, archiveUri, (directory) =>
    editManifestText(directory, (text) => {
      const manifest = JSON.parse(text);
      mutateManifest(manifest);
      return JSON.stringify(manifest);
    }),
  );
}

function editBytes(editText) {
  const archivePath = fileURLToPath(archiveUri);
  fs.writeFileSync(archivePath, editText(fs.readFileSync(archivePath, 'latin1')), 'latin1');
  return archiveUri;
}

async function expectRejection(uri, expectedMessage) {
  const journal = await readJournal(newPhone);

  const error = await restoreArchive(newPhone, uri).catch((reason) => reason);

  expect(getErrorMessage(i18n.getFixedT('en'), error)).toContain(expectedMessage);
  expect(await readJournal(newPhone)).toEqual(journal);
  expect(await countMediaFiles(newPhone)).toBe(0);
  expect(await listCachedNames(newPhone, 'restore')).toEqual([]);
}

test.each([
  ['a wrapping directory', (directory) => wrapFiles(directory, 'Säkerhetskopia #1 (100%)')],
  ['two wrapping directories', (directory) => wrapFiles(directory, 'backup/backup')],
  ['the extra files of macOS', addMacOsFiles],
  ['a byte order mark', (directory) => editManifestText(directory, (text) => `\uFEFF${text}`)],
  ['CRLF', (directory) => editManifestText(directory, (text) => text.replaceAll('\n', '\r\n'))],
])('restores the same from an export that was zipped again with %s', async (name, editFiles) => {
  const device = await restoreOnNewPhone(await editArchive(phone, archiveUri, editFiles));

  expect(await readJournal(device)).toEqual(await readJournal(phone));
  expect(await countMediaFiles(device)).toBe(2);
});

test.each([
  ['is missing', { file: 'media/2026/other.jpg' }],
  ['has another size', { bytes: 5 }],
])('names a memory whose file %s, and restores the rest', async (name, fields) => {
  const uri = await editManifest(({ memories }) => Object.assign(memories[0].media[0], fields));

  const { contents } = await restoreArchive(newPhone, uri);

  expect(contents.incompleteRecords).toMatchObject([{ id: memory.id }]);
  expect(await findMemory(newPhone, memory)).toMatchObject({ media: [{ localPath: null }] });
});

test.each(['2026-06-17T14:00:00+02:00', '2026-06-17 12:00:00Z'])(
  'reads the timestamp %s as UTC',
  async (updatedAt) => {
    const uri = await editManifest(({ memories }) => Object.assign(memories[0], { updatedAt }));

    await restoreArchive(newPhone, uri);

    expect((await findMemory(newPhone, memory)).updatedAt).toBe('2026-06-17T12:00:00.000Z');
  },
);

test('ignores a device path in the manifest', async () => {
  const fields = { file: null, localPath: 'SQLite/minnebo.db' };
  const uri = await editManifest(({ memories }) => Object.assign(memories[0].media[0], fields));

  await restoreArchive(newPhone, uri);

  expect(await findMemory(newPhone, memory)).toMatchObject({ media: [{ localPath: null }] });
});

test.each([
  ['keeps the user’s own file', false, true],
  ['deletes the picker’s temporary copy', true, false],
])('%s', async (name, isTemporaryCopy, expectedExists) => {
  newPhone.adapters.documentPicker.queueArchive(archiveUri, { isTemporaryCopy });

  await openBackup(newPhone.context);

  expect(fs.existsSync(fileURLToPath(archiveUri))).toBe(expectedExists);
});

describe('names the cause and changes nothing for', () => {
  test('a truncated zip', async () => {
    await expectRejection(
      editBytes((bytes) => bytes.slice(0, 900)),
      'could not be unzipped',
    );
  });

  test('an entry outside the archive', async () => {
    const uri = editBytes((bytes) => bytes.replaceAll('memories.json', '../other.json'));

    await expectRejection(uri, 'outside its own folder');
  });

  test('a zip without memories.json', async () => {
    const uri = editBytes((bytes) => bytes.replaceAll('memories.json', 'contacts.json'));

    await expectRejection(uri, 'not a Minnebo backup');
  });

  test('the HTML export', async () => {
    await expectRejection(await exportArchive(phone, HTML_OPTIONS), 'This is the HTML export');
  });

  test('two backups in one zip', async () => {
    const uri = await editArchive(phone, archiveUri, (directory) => {
      wrapFiles(directory, 'May');
      fs.cpSync(path.join(directory, 'May'), path.join(directory, 'June'), { recursive: true });
    });

    await expectRejection(uri, 'several backups');
  });

  test('more data than free space', async () => {
    newPhone.disk.setAvailableBytes(1_000_000);

    await expectRejection(archiveUri, 'not enough space');
  });

  test.each([
    ['{"memories": []}', 'not a Minnebo backup'],
    ['null', 'not a Minnebo backup'],
    ['{"format": "minnebo-backup", "formatVersion": 3}', 'newer version of Minnebo'],
    ['{"format": "minnebo-ba', 'is cut off'],
  ])('the manifest %s', async (text, expectedMessage) => {
    const replaceManifest = (directory) => editManifestText(directory, () => text);

    await expectRejection(await editArchive(phone, archiveUri, replaceManifest), expectedMessage);
  });

  test.each([
    ['id', '../1'],
    ['childId', UNKNOWN_ID],
    ['date', '2026-02-31'],
    ['isPrivate', 'true'],
  ])('a memory whose %s is %s', async (field, value) => {
    const uri = await editManifest(({ memories }) =>
      Object.assign(memories[0], { [field]: value }),
    );

    await expectRejection(uri, `memories[0].${field}`);
  });

  test.each([
    '../photo.jpg',
    'media/../../photo.jpg',
    'media/%2e%2e/photo.jpg',
    '/media/photo.jpg',
  ])('the media path %s', async (file) => {
    const uri = await editManifest(({ memories }) => Object.assign(memories[0].media[0], { file }));

    await expectRejection(uri, 'memories[0].media[0].file');
  });

  test('an ID that occurs twice', async () => {
    const uri = await editManifest(({ memories }) => memories.push(memories[0]));

    await expectRejection(uri, 'memories[1].id');
  });

  test('the ID of another child’s memory', async () => {
    const { id } = await addMemory(newPhone, await addChild(newPhone, { name: 'Elias' }));
    const uri = await editManifest(({ memories }) => Object.assign(memories[0], { id }));

    await expectRejection(uri, 'the same ID as something else');
  });
});
