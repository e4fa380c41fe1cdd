import { AppError } from '@minnebo/domain/errors.js';
import {
  getThumbnailDimension,
  PHOTO_SIZE_LIMITS,
  THUMBNAIL_DIMENSION,
} from '@minnebo/domain/media/imageSize.js';
import {
  JPEG_CONTENT_TYPE,
  MAX_MEDIA_BYTES,
  MAX_VOICE_DURATION_SEC,
} from '@minnebo/domain/media/media.js';
import { cleanVideo } from '@minnebo/domain/media/video/cleanVideo.js';
import { UNSUPPORTED_VIDEO_CODE } from '@minnebo/domain/media/video/errors.js';
import { openVideoFile } from '@minnebo/domain/media/video/storedVideo.js';
import { assertVideoDuration } from '@minnebo/domain/plans.js';
import { getErrorCode } from '../../utils/errors.js';
import { createId } from '../common/ids.js';
import { calculateAssetHashes } from './assetMetadata.js';
import {
  assertFreeSpace,
  createMediaPath,
  listMediaPaths,
  releaseMediaPaths,
  reserveMediaPaths,
} from './files.js';
import { flattenImage } from './transparency.js';

const PHOTO_ENCODING = { ...PHOTO_SIZE_LIMITS, quality: 0.88 };
const THUMBNAIL_ENCODING = { maxDimension: THUMBNAIL_DIMENSION, quality: 0.72 };

const ASSET_ERROR_CODES = ['media_unreadable', 'media_too_large', UNSUPPORTED_VIDEO_CODE];

const FILE_WRITERS = { photo: writePhotoFiles, video: writeVideoFiles, audio: writeAudioFile };

/**
 * Stores a picked or recorded asset in the document directory, without its location, and returns
 * the media item, whose paths the caller must release. A failure leaves no file behind.
 */
export async function importAsset(context, asset) {
  const item = createMediaItem(context, asset);
  try {
    await validateAssetSize(context, asset);
    await reserveMediaPaths(context, listMediaPaths([item]));
    const properties = await FILE_WRITERS[asset.type](context, asset, item);
    const hashes = asset.hashes ?? (await calculateAssetHashes(context, asset));
    return { ...item, ...properties, ...hashes, ...(await measureFiles(context, item)) };
  } catch (error) {
    await releaseMediaPaths(context, listMediaPaths([item]));
    throw convertReadError(context, error, asset.type);
  }
}

/** True if the asset's file is at fault, so that importing another one can still succeed. */
export function isAssetError(error) {
  return ASSET_ERROR_CODES.includes(error.code);
}

async function measureFiles({ files }, { localPath, thumbnailPath }) {
  const readChecksum = (path) => path && files.getFileHash(files.getDocumentUri(path));
  return {
    bytes: await files.getFileSize(files.getDocumentUri(localPath)),
    checksum: await readChecksum(localPath),
    thumbnailChecksum: await readChecksum(thumbnailPath),
  };
}

/** Logs a native error and returns it as `media_unreadable`. `reason` is the media type. */
export function convertReadError({ logger }, error, reason) {
  if (getErrorCode(error) !== 'unexpected') return error;
  logger.logError(error);
  return new AppError('media_unreadable', `${reason} is unreadable: ${error.message}`, { reason });
}

function createMediaItem(context, asset) {
  const contentType = asset.type === 'photo' ? JPEG_CONTENT_TYPE : asset.contentType;
  const hasThumbnail = asset.type !== 'audio';
  return {
    id: createId(context),
    type: asset.type,
    contentType,
    remoteKey: createId(context),
    localPath: createMediaPath(context, contentType),
    thumbnailKey: hasThumbnail ? createId(context) : null,
    thumbnailPath: hasThumbnail ? createMediaPath(context, JPEG_CONTENT_TYPE) : null,
    width: null,
    height: null,
    durationSec: null,
  };
}

async function validateAssetSize(context, asset) {
  const bytes = await context.files.getFileSize(asset.uri);
  if (!bytes) throw new Error('asset.uri is missing or empty');
  if (bytes > MAX_MEDIA_BYTES) {
    throw new AppError('media_too_large', `bytes ${bytes} exceeds the maximum ${MAX_MEDIA_BYTES}`);
  }
  await assertFreeSpace(context, bytes);
}

async function encodePhoto(context, uri) {
  const flattenedUri = await flattenImage(context, uri);
  try {
    return await context.mediaProcessor.encodeJpeg(flattenedUri ?? uri, PHOTO_ENCODING);
  } finally {
    if (flattenedUri) await context.files.deleteFile(flattenedUri);
  }
}

async function writePhotoFiles(context, asset, item) {
  const { files, mediaProcessor } = context;
  const photo = await encodePhoto(context, asset.uri);
  const thumbnail = await mediaProcessor.encodeJpeg(photo.uri, {
    ...THUMBNAIL_ENCODING,
    maxDimension: getThumbnailDimension(photo),
  });
  await files.moveFile(photo.uri, files.getDocumentUri(item.localPath));
  await files.moveFile(thumbnail.uri, files.getDocumentUri(item.thumbnailPath));
  return { width: photo.width, height: photo.height };
}

async function writeVideoFiles({ files, mediaProcessor }, asset, item) {
  const { durationSec, thumbnail } = await mediaProcessor.inspectVideo(
    asset.uri,
    THUMBNAIL_ENCODING,
  );
  await files.moveFile(thumbnail.uri, files.getDocumentUri(item.thumbnailPath));
  assertVideoDuration('premium', durationSec);
  const videoUri = files.getDocumentUri(item.localPath);
  await files.copyFile(asset.uri, videoUri);
  await cleanVideo(await openVideoFile(files, videoUri));
  return { width: thumbnail.width, height: thumbnail.height, durationSec };
}

async function writeAudioFile({ files }, asset, item) {
  await files.copyFile(asset.uri, files.getDocumentUri(item.localPath));
  // A recorder that overshoots must not produce a record that the server rejects.
  return { durationSec: Math.min(asset.durationSec, MAX_VOICE_DURATION_SEC) };
}
