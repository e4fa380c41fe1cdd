import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { limitImageSize } from '@minnebo/domain/media/imageSize.js';
import { imageSize } from 'image-size';
import { buildJpeg, readMp4DurationSec } from './mediaFiles.js';
import { convertToJpeg, resizePng } from './rasterImages.js';

const VIDEO_FRAME_SIZE = { width: 64, height: 36 };

/** Reads real headers and rejects any other file. It reports a JPEG's scaled size without resampling. */
export function createFakeMediaProcessor(disk) {
  async function encodeImage(uri, sizeLimits, extension, encodeBytes) {
    const bytes = readFileSync(fileURLToPath(uri));
    const size = limitImageSize(imageSize(bytes), sizeLimits);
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
