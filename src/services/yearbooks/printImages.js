import { AppError } from '@minnebo/domain/errors.js';
import { getErrorCode } from '../../utils/errors.js';
import { runSteps } from '../../utils/progress.js';
import { openOriginal } from '../storage/eviction.js';
import { MIN_DPI, POINTS_PER_INCH, sumAreas } from './photoLayout.js';

const MAX_DPI = 300;
const JPEG_QUALITY = 0.82;
// The print WebView holds a job's images at once, and merging holds the whole PDF in memory.
const PIXEL_BUDGET = 48_000_000;

/** Rejects before any slow work if a photo has no pixel size, or has lost its file. */
export async function assertPhotosPrintable({ files }, t, photos) {
  for (const photo of photos) {
    const { localPath, width, height } = photo;
    const isFileLost = localPath && !(await files.getFileSize(files.getDocumentUri(localPath)));
    if (isFileLost || !width || !height) throw createPhotoError(t, photo, 'unreadable');
  }
}

/**
 * Returns a Map from frame to the `{ uri, bytes }` of a JPEG in `stagingDirectory`, of the frame's
 * printed size: at 300 dpi, or as low as 200 dpi if the book would exceed PIXEL_BUDGET. One photo is
 * decoded at a time.
 */
export async function encodeImages(context, t, { frames, stagingDirectory }, task) {
  const { files } = context;
  const budgetDpi = POINTS_PER_INCH * Math.sqrt(PIXEL_BUDGET / sumAreas(frames));
  const dpi = Math.max(MIN_DPI, Math.min(MAX_DPI, budgetDpi));
  const imageFiles = new Map();
  await runSteps(frames, task, async (frame) => {
    const uri = files.getCacheUri(`${stagingDirectory}/${imageFiles.size}.jpg`);
    await files.moveFile(await encodeImage(context, t, frame, { dpi, signal: task.signal }), uri);
    imageFiles.set(frame, { uri, bytes: await files.getFileSize(uri) });
  });
  return imageFiles;
}

async function encodeImage(context, t, { photo, width, height }, { dpi, signal }) {
  const { files, mediaProcessor } = context;
  const localPath = await openOriginal(context, photo, signal).catch((error) =>
    rethrowPhotoError(t, photo, 'notDownloaded', error),
  );
  // The short side is rounded up first, so that rounding takes neither side below `dpi`.
  const shortSidePixels = Math.ceil((Math.min(width, height) / POINTS_PER_INCH) * dpi);
  const maxDimension = Math.ceil(shortSidePixels * Math.max(width / height, height / width));
  const { uri } = await mediaProcessor
    .encodeJpeg(files.getDocumentUri(localPath), { maxDimension, quality: JPEG_QUALITY })
    .catch((error) => rethrowPhotoError(t, photo, 'unreadable', error));
  return uri;
}

function rethrowPhotoError(t, photo, reason, error) {
  const isCausedByPhoto = !['cancelled', 'disk_full'].includes(getErrorCode(error));
  throw isCausedByPhoto ? createPhotoError(t, photo, reason) : error;
}

function createPhotoError(t, { id, memory }, reason) {
  return new AppError('photo_unavailable', `photoId ${id} is unavailable: ${reason}`, {
    reason,
    title: memory.title || t('memory.kinds.photo'),
    date: memory.date,
  });
}
