import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { imageSize } from 'image-size';
import { buildJpeg, readMp4DurationSec } from './mediaFiles.js';

const VIDEO_FRAME_SIZE = { width: 64, height: 36 };

/** Reads real headers and rejects any other file. It reports scaled sizes without resampling. */
export function createFakeMediaProcessor(disk) {
  return {
    async encodeJpeg(uri, { maxDimension }) {
      const bytes = readFileSync(fileURLToPath(uri));
      const { width, height } = imageSize(bytes);
      const scale = Math.min(1, maxDimension / Math.max(width, height));
      return {
        uri: disk.writeTemporaryFile('jpg', bytes),
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      };
    },
    async inspectVideo(uri) {
      const durationSec = readMp4DurationSec(readFileSync(fileURLToPath(uri)));
      const thumbnailUri = disk.writeTemporaryFile('jpg', buildJpeg(VIDEO_FRAME_SIZE));
      return { durationSec, thumbnail: { uri: thumbnailUri, ...VIDEO_FRAME_SIZE } };
    },
  };
}
