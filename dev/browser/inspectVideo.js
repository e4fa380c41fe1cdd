import { mediaProcessor } from '../../src/adapters/media/mediaProcessor.js';
import { readBlob } from './files.js';

export async function inspectVideo(uri, thumbnailOptions) {
  const video = document.createElement('video');
  // Metro serves a bundled asset without ranges, so only a blob of it can seek.
  video.src = URL.createObjectURL(await readBlob(uri));
  await waitForEvent(video, 'loadeddata');
  video.currentTime = Math.min(0.5, video.duration / 2);
  await waitForEvent(video, 'seeked');

  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  const frameUri = URL.createObjectURL(await canvas.convertToBlob());
  const thumbnail = await mediaProcessor.encodeJpeg(frameUri, thumbnailOptions);
  return { durationSec: video.duration, thumbnail };
}

function waitForEvent(video, eventName) {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve);
    video.addEventListener('error', () => reject(new Error(video.error.message)));
  });
}
