import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { test } from '@playwright/test';
import { createFakeArchiver } from '../../fakes/archiver.js';
import { createFakeDisk } from '../../fakes/disk.js';
import { receiveSharedFile } from './preview.js';

/** Exports in `format` from the open export screen, and returns the path of the zip file. */
export async function downloadExport(page, t, format) {
  await page.getByRole('radio', { name: t('export.format', { context: format }) }).click();
  const download = await receiveSharedFile(
    page.getByRole('button', { name: t('export.submit'), exact: true }),
  );
  const archivePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(archivePath);
  return archivePath;
}

/** Unzips an HTML export, and returns the file URL of its index.html. */
export async function unzipWebsite(archivePath) {
  const directory = test.info().outputPath('Åsa #1');
  const archiver = createFakeArchiver(createFakeDisk(directory));
  await archiver.extractArchive(pathToFileURL(archivePath).href, pathToFileURL(directory).href);
  return pathToFileURL(path.join(directory, 'index.html')).href;
}
