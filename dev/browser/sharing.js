import { readBlob } from './files.js';

/** Returns the name of the downloaded file. */
export async function downloadFile(uri) {
  const blob = await readBlob(uri);
  const fileName = decodeURIComponent(uri.split('/').at(-1));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  // printer.js writes HTML, which the app names as a PDF.
  link.download = blob.type === 'text/html' ? fileName.replace(/\.pdf$/, '.html') : fileName;
  link.click();
  return link.download;
}

export const sharing = {
  shareFile: downloadFile,
  shareText: (text) => navigator.clipboard.writeText(text),
};
