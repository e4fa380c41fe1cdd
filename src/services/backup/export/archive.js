import { AppError } from '@minnebo/domain/errors.js';
import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { throwIfAborted } from '../../../utils/cancellation.js';
import { createSubtask, runSteps, trackFileWrite } from '../../../utils/progress.js';
import { writeWebsite } from './html/website.js';
import { writeManifest } from './manifest.js';
import { downloadServerFile } from './serverFiles.js';

/** Relative to the cache directory. */
export const EXPORT_DIRECTORY = 'export';

const STAGING_DIRECTORY = `${EXPORT_DIRECTORY}/staging`;
const DOCUMENT_WRITERS = { json: writeManifest, html: writeWebsite };

/** Zips the result of `prepareContents`, with its `format` and `exportedAt`. A failure leaves no file. */
export async function writeArchive(context, contents, archiveUri, task) {
  const { archiver, files } = context;
  const stagingUri = files.getCacheUri(STAGING_DIRECTORY);
  try {
    const expectedBytes = await stageFiles(context, contents, createSubtask(task, 0, 0.6));
    // Photos and videos hardly compress, so the zip file grows to about the staged size.
    await trackFileWrite(
      files,
      archiver.createArchive(stagingUri, archiveUri, { signal: task.signal }),
      { uri: archiveUri, expectedBytes },
      createSubtask(task, 0.6, 1),
    );
    await assertArchiveSize(context, archiveUri, expectedBytes);
    throwIfAborted(task.signal);
  } catch (error) {
    await files.deleteFile(archiveUri);
    throwIfAborted(task.signal);
    throw error;
  } finally {
    await files.deleteDirectory(stagingUri);
  }
}

/** Returns the total size of the staged files. */
async function stageFiles(context, { format, exportedAt, records, fileCopies }, task) {
  const { files } = context;
  await DOCUMENT_WRITERS[format](
    context,
    { records, exportedAt, directory: STAGING_DIRECTORY },
    createSubtask(task, 0, 0.2),
  );
  const documentBytes = await getDirectorySize(files, files.getCacheUri(STAGING_DIRECTORY));
  // Linked memories and conflict copies name the same files, which the archive holds once.
  const uniqueCopies = uniqBy(fileCopies, (copy) => copy.targetPath);
  await runSteps(
    uniqueCopies,
    createSubtask(task, 0.2, 1),
    ({ sourceUri, serverFile, targetPath }) => {
      const targetUri = files.getCacheUri(`${STAGING_DIRECTORY}/${targetPath}`);
      return serverFile
        ? downloadServerFile(context, serverFile, targetUri, task.signal)
        : files.copyFile(sourceUri, targetUri);
    },
  );
  return documentBytes + sumBy(uniqueCopies, (copy) => copy.bytes);
}

async function getDirectorySize(files, directoryUri) {
  let totalBytes = 0;
  for (const { uri, isDirectory } of await files.listDirectory(directoryUri)) {
    totalBytes += await (isDirectory ? getDirectorySize(files, uri) : files.getFileSize(uri));
  }
  return totalBytes;
}

/** Android deletes cached files when storage runs low, which would leave them out unnoticed. */
async function assertArchiveSize({ archiver }, archiveUri, expectedBytes) {
  const archivedBytes = await archiver.getUncompressedBytes(archiveUri);
  if (archivedBytes >= expectedBytes) return;
  throw new AppError(
    'disk_full',
    `archivedBytes ${archivedBytes} is below expectedBytes ${expectedBytes}`,
  );
}
