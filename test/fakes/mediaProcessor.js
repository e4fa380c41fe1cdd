import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { imageSize } from 'image-size';
import { buildJpeg, readMp4DurationSec } from './mediaFiles.js';
import { convertToJpeg, resizePng } from './rasterImages.js';

const VIDEO_FRAME_SIZE = { width: 64, height: 36 };

/** Reads real headers and rejects any other file. It reports a JPEG's scaled size without resampling. */
export function createFakeMediaProcessor(disk) {
  async function encodeImage(uri, { maxDimension }, extension, encodeBytes) {
    const bytes = readFileSync(fileURLToPath(uri));
    const { width, height } = imageSize(bytes);
    const scale = Math.min(1, maxDimension / Math.max(width, height));
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    return { uri: disk.writeTemporaryFile(extension, encodeBytes(bytes, size)), ...size };
  }

  return {
    encodeJpeg: (uri, options) => encodeImage(uri, options, 'jpg', convertToJpeg),
    encodePng: (uri, options) => encodeImage(uri, options, 'png', resizePng),
    async inspectVideo(uri) {
      const durationSec = readMp4DurationSec(readFileSync(fileURLToPath(uri)));
      const thumbnailUri = disk.writeTemporaryFile('jpg', buildJpeg(VIDEO_FRAME_SIZE));
      return { durationSec, thumbnail: { uri: thumbnailUri, ...VIDEO_FRAME_SIZE } };
    },
  };
}
