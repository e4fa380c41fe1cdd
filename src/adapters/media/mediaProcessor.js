import { limitImageSize } from '@minnebo/domain/media/imageSize.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { awaitWithTimeout } from '../../utils/cancellation.js';

const VIDEO_LOAD_TIMEOUT_MS = 20_000;
// The first frame of a recording is often dark, because the exposure has not settled.
const THUMBNAIL_TIME_SEC = 0.5;

/** `source` is a URI or a native image reference. Decoding applies the EXIF orientation. */
async function encodeImage(source, sizeLimits, saveOptions) {
  const context = ImageManipulator.manipulate(source);
  let originalImage;
  let scaledImage;
  try {
    originalImage = await context.renderAsync();
    const size = limitImageSize(originalImage, sizeLimits);
    if (size.width < originalImage.width || size.height < originalImage.height) {
      context.resize(size);
      scaledImage = await context.renderAsync();
    }
    const image = scaledImage ?? originalImage;
    const file = await image.saveAsync(saveOptions);
    return { uri: file.uri, width: file.width, height: file.height };
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    scaledImage?.release();
    originalImage?.release();
    context.release();
  }
}

function encodeJpeg(source, { quality, ...sizeLimits }) {
  return encodeImage(source, sizeLimits, { format: SaveFormat.JPEG, compress: quality });
}

function encodePng(source, sizeLimits) {
  return encodeImage(source, sizeLimits, { format: SaveFormat.PNG });
}

function waitForDuration(player) {
  return new Promise((resolve, reject) => {
    player.addListener('sourceLoad', ({ duration }) => resolve(duration));
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') reject(new Error(`video failed to load: ${error?.message}`));
    });
  });
}

async function inspectVideo(uri, thumbnailOptions) {
  const player = createVideoPlayer(uri);
  let frame;
  try {
    // On iOS, generateThumbnailsAsync returns no frames until the source has loaded.
    const durationSec = await awaitWithTimeout(waitForDuration(player), VIDEO_LOAD_TIMEOUT_MS);
    // An unknown duration, NaN on iOS and negative on Android, would pass as a short video.
    if (!(durationSec > 0)) throw new Error(`durationSec ${durationSec} of ${uri} is not positive`);
    [frame] = await player.generateThumbnailsAsync([Math.min(THUMBNAIL_TIME_SEC, durationSec / 2)]);
    return { durationSec, thumbnail: await encodeJpeg(frame, thumbnailOptions) };
  } finally {
    frame?.release();
    player.release();
  }
}

export const mediaProcessor = { encodeJpeg, encodePng, inspectVideo };
