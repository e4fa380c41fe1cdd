import { buildJpeg, buildMp4 } from './mediaFiles.js';

// Each function writes a file to the cache of `device.disk` and returns its asset. `bytes` replaces
// the generated content, and any other option overrides the asset's field of that name.

export function createPhotoAsset(device, { width = 64, height = 48, bytes, ...fields } = {}) {
  return createAsset(device, 'jpg', bytes ?? buildJpeg({ width, height }), {
    type: 'photo',
    contentType: 'image/jpeg',
    ...fields,
  });
}

export function createVideoAsset(device, options = {}) {
  const {
    durationSec = 5,
    payloadBytes = 1024,
    createdAt,
    creationDate,
    bytes,
    ...fields
  } = options;
  const content = bytes ?? buildMp4({ durationSec, payloadBytes, createdAt, creationDate });
  return createAsset(device, 'mp4', content, {
    type: 'video',
    contentType: 'video/mp4',
    durationSec,
    ...fields,
  });
}

export function createAudioAsset(device, { durationSec = 5, bytes, ...fields } = {}) {
  return createAsset(device, 'm4a', bytes ?? buildMp4({ durationSec, payloadBytes: 256 }), {
    type: 'audio',
    contentType: 'audio/mp4',
    durationSec,
    ...fields,
  });
}

/** Returns a `photo` or `video` asset that the media processor cannot decode. */
export function createUnreadableAsset(device, type = 'photo') {
  const createTypedAsset = { photo: createPhotoAsset, video: createVideoAsset }[type];
  return createTypedAsset(device, { bytes: Buffer.from('This is not a media file.') });
}

function createAsset({ disk }, extension, bytes, fields) {
  const uri = disk.writeTemporaryFile(extension, bytes);
  return { uri, fileName: null, exif: null, durationSec: null, ...fields };
}
