import {
  getCaptureMinuteKey,
  parseCaptureDate,
  parseCaptureTime,
} from '@minnebo/domain/media/captureDate.js';
import { readCreationTime } from '@minnebo/domain/media/video/creationTime.js';
import { readSampleExcerpt } from '@minnebo/domain/media/video/sampleExcerpt.js';
import { openVideoFile } from '@minnebo/domain/media/video/storedVideo.js';

/** Returns the wall-clock `{ captureDate, captureTime }` of a picked asset. Each can be null. */
export async function readCapture({ files, clock }, { type, uri, exif, fileName }) {
  const creationTime =
    type === 'video'
      ? await readCreationTime(await openVideoFile(files, uri), clock.getNow())
      : null;
  const metadata = { exif, creationTime, fileName };
  return { captureDate: parseCaptureDate(metadata), captureTime: parseCaptureTime(metadata) };
}

/** Returns the hashes by which an import recognizes a duplicate, and a yearbook a repeated shot. */
export async function calculateAssetHashes(context, asset) {
  const { captureTime } = await readCapture(context, asset);
  return {
    sourceHash: await calculateSourceHash(context, asset),
    captureHash: await calculateCaptureHash(context, asset, captureTime),
    captureMinuteKey: getCaptureMinuteKey(captureTime),
  };
}

async function calculateSourceHash({ files, crypto }, { type, uri }) {
  if (type === 'audio') return null;
  if (type === 'photo') return files.getFileHash(uri);
  // Members receive sourceHash and the video without its metadata. A hash of the whole file would
  // let them find the erased location by brute force.
  const file = await openVideoFile(files, uri);
  const excerpt = await readSampleExcerpt(file);
  return crypto.hashText(`${file.size} ${excerpt.join()}`);
}

async function calculateCaptureHash(context, asset, captureTime) {
  if (!captureTime || !asset.fileName) return null;
  // A transfer between phones can turn IMG_0001.HEIC into img_0001.jpg.
  const baseName = asset.fileName
    .replace(/\.\w+$/, '')
    .normalize()
    .toLowerCase();
  return context.crypto.hashText(`${captureTime} ${baseName}`);
}
