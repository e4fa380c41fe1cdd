import { AppError } from '@minnebo/domain/errors.js';
import { clamp } from 'es-toolkit/math';
import { getErrorCode } from '../../utils/errors.js';
import { runSteps } from '../../utils/progress.js';
import { openOriginal } from '../storage/eviction.js';
import { MIN_DPI, POINTS_PER_INCH, sumAreas } from './layout/photoLayout.js';

const MAX_DPI = 300;
const JPEG_QUALITY = 0.82;
// Merging holds the whole PDF in memory. docs/performance.md has the peak at this size.
const MAX_TOTAL_IMAGE_BYTES = 80_000_000;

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
 * printed size: at 300 dpi, or as low as 200 dpi if the book would exceed MAX_TOTAL_IMAGE_BYTES.
 * One photo is decoded at a time.
 */
export async function encodeImages(context, t, { frames, stagingDirectory }, task) {
  const { files } = context;
  const imageFiles = new Map();
  const totals = { bytes: 0, pixelCount: 0 };
  await runSteps(frames, task, async (frame) => {
    const dpi = calculateDpi(frames.slice(imageFiles.size), totals);
    const image = await encodeImage(context, t, frame, { dpi, signal: task.signal });
    const uri = files.getCacheUri(`${stagingDirectory}/${imageFiles.size}.jpg`);
    await files.moveFile(image.uri, uri);
    const bytes = await files.getFileSize(uri);
    imageFiles.set(frame, { uri, bytes });
    totals.bytes += bytes;
    totals.pixelCount += image.width * image.height;
  });
  return imageFiles;
}

/** Assumes that the remaining photos compress as well as those so far. */
function calculateDpi(remainingFrames, { bytes, pixelCount }) {
  if (bytes === 0) return MAX_DPI;
  const remainingPixelCount = (Math.max(0, MAX_TOTAL_IMAGE_BYTES - bytes) * pixelCount) / bytes;
  const dpi = POINTS_PER_INCH * Math.sqrt(remainingPixelCount / sumAreas(remainingFrames));
  return clamp(dpi, MIN_DPI, MAX_DPI);
}

async function encodeImage(context, t, { photo, width, height }, { dpi, signal }) {
  const { files, mediaProcessor } = context;
  const localPath = await openOriginal(context, photo, signal).catch((error) =>
    rethrowPhotoError(t, photo, 'notDownloaded', error),
  );
  // The short side is rounded up first, so that rounding takes neither side below `dpi`.
  const shortSidePixels = Math.ceil((Math.min(width, height) / POINTS_PER_INCH) * dpi);
  const maxDimension = Math.ceil(shortSidePixels * Math.max(width / height, height / width));
  return mediaProcessor
    .encodeJpeg(files.getDocumentUri(localPath), { maxDimension, quality: JPEG_QUALITY })
    .catch((error) => rethrowPhotoError(t, photo, 'unreadable', error));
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
