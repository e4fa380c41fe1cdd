import { filterMediaByType } from '@minnebo/domain/media/media.js';
import { getTimelinePage } from '../timeline.js';

const PHOTO_COUNT = 3;

/** Returns the child's latest photos. Like a real recap, the preview leaves out private memories. */
export async function listPreviewPhotos(context, childId) {
  const { memories } = await getTimelinePage(context, { childId, filter: 'photos' });
  const media = memories.filter((memory) => !memory.isPrivate).flatMap((memory) => memory.media);
  return filterMediaByType(media, 'photo').slice(0, PHOTO_COUNT);
}
