import { AppError } from '@minnebo/domain/errors.js';
import { getFileExtension } from '@minnebo/domain/media/media.js';
import { throwIfAborted } from '../../utils/cancellation.js';
import { assertFreeSpace, getSharedCopyUri, SHARED_MEDIA_DIRECTORY } from '../media/files.js';
import { cleanMediaFile } from '../media/videoCleaning.js';
import { getMemory } from '../memories.js';
import { openOriginal } from './eviction.js';

/** Opens the share sheet with the original of one item. The file's name holds only the date. */
export async function shareMediaItem(context, { memoryId, itemId }, task) {
  const { files, sharing } = context;
  const memory = await getMemory(context, memoryId);
  const item = memory.media.find(({ id }) => id === itemId);
  const path = item && (await openOriginal(context, item, task?.signal));
  const bytes = path && (await files.getFileSize(files.getDocumentUri(path)));
  if (!bytes) throw new AppError('not_found', `itemId ${itemId} has no file`, { reason: 'media' });

  await files.deleteDirectory(files.getCacheUri(SHARED_MEDIA_DIRECTORY));
  await cleanMediaFile(context, { path, contentType: item.contentType });
  await assertFreeSpace(context, bytes);
  const fileName = `Minnebo-${memory.date}.${getFileExtension(item.contentType)}`;
  const uri = getSharedCopyUri(context, path, fileName);
  await files.copyFile(files.getDocumentUri(path), uri);
  throwIfAborted(task?.signal);
  await sharing.shareFile(uri, { contentType: item.contentType, title: fileName });
}
