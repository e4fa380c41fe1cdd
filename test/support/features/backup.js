import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { exportJournal } from '../../../src/services/backup/export/exportJournal.js';
import { openBackup, restoreBackup } from '../../../src/services/backup/restore/restoreBackup.js';
import { createId } from '../../../src/services/common/ids.js';
import { createDevice } from '../device.js';
import { addMemory } from '../fixtures.js';
import { renderApp } from '../renderApp.js';
import { saveRow } from '../syncScenario.js';
import { pressButton } from '../userActions.js';

export const HTML_OPTIONS = { format: 'html', includesPrivate: false };

/** Makes a complete JSON export, unless `options` differ. A later export leaves the returned URI intact. */
export async function exportArchive({ context }, options, task) {
  const exportOptions = { format: 'json', includesPrivate: true, ...options };
  const { uri } = await exportJournal(context, exportOptions, task);
  const savedUri = createSavedUri(context, '.zip');
  await context.files.moveFile(uri, savedUri);
  return savedUri;
}

export function openArchive({ context }, archiveUri, task) {
  context.documentPicker.queueArchive(archiveUri);
  return openBackup(context, task);
}

export async function renderRestorePreview(device, archiveUri) {
  await renderApp(device, { initialUrl: '/restore' });
  device.adapters.documentPicker.queueArchive(archiveUri);
  await pressButton('Choose backup file');
}

/** Returns the opened backup, which holds the preview. */
export async function restoreArchive(device, archiveUri) {
  const backup = await openArchive(device, archiveUri);
  await restoreBackup(device.context, backup);
  return backup;
}

export async function restoreOnNewPhone(archiveUri, deviceOptions) {
  const device = await createDevice(deviceOptions);
  await restoreArchive(device, archiveUri);
  return device;
}

/** Returns the path of a new directory with the archive's files. */
async function unzipArchive({ context }, archiveUri) {
  const directoryUri = createSavedUri(context, '');
  await context.archiver.extractArchive(archiveUri, directoryUri);
  return fileURLToPath(directoryUri);
}

/** Returns a copy of the archive in which `editFiles(directory)` has changed the files. */
export async function editArchive(device, archiveUri, editFiles) {
  const directory = await unzipArchive(device, archiveUri);
  editFiles(directory);
  const editedUri = createSavedUri(device.context, '.zip');
  await device.context.archiver.createArchive(pathToFileURL(directory).href, editedUri);
  return editedUri;
}

export function editManifestText(directory, editText) {
  const filePath = path.join(directory, 'memories.json');
  fs.writeFileSync(filePath, editText(fs.readFileSync(filePath, 'utf8')));
}

/** Returns an object that maps each path in a new export to its text. */
export async function readExportedFiles(device, options) {
  const directory = await unzipArchive(device, await exportArchive(device, options));
  const filePaths = fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => fs.statSync(path.join(directory, name)).isFile());
  return Object.fromEntries(
    filePaths.sort().map((name) => [name, fs.readFileSync(path.join(directory, name), 'utf8')]),
  );
}

export async function readExportedText(device, options) {
  return Object.values(await readExportedFiles(device, options)).join();
}

/** Returns a task that cancels itself once its progress exceeds `threshold`. */
export function createCancellingTask(threshold) {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > threshold && controller.abort();
  return { signal: controller.signal, onProgress };
}

export async function addTextMemories(device, child, memoryCount) {
  for (let index = 0; index < memoryCount; index += 1) await addMemory(device, child);
}

export function addRecap(device, memory, fields) {
  return saveRow(device, 'recap', {
    id: createId(device.context),
    childId: memory.childId,
    period: 'month',
    start: '2026-06-01',
    end: '2026-06-30',
    story: 'June was full of sun.',
    isStoryEdited: true,
    memoryIds: [memory.id],
    sentAt: null,
    ...fields,
  });
}

function createSavedUri({ files }, extension) {
  return files.getCacheUri(`saved/${randomUUID()}${extension}`);
}
