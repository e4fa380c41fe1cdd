import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { useMemo, useState } from 'react';
import { useTimeline } from '../../hooks/timeline/useTimeline.js';
import { useTimelineQuery } from '../../hooks/timeline/useTimelineQuery.js';
import { openMemory } from '../../utils/navigation.js';
import { getMediaKey } from './mediaKey.js';
import MediaViewer from './MediaViewer.js';
import PageIndicator from './PageIndicator.js';
import ViewerCaption from './ViewerCaption.js';

/**
 * Opens at `item` of `memory`, and swipes through the photos and videos of the Timeline's current
 * list. A memory that is not in that list is shown alone.
 */
export default function TimelineViewer({ child, memory, item, onClose }) {
  const query = useTimelineQuery(child);
  const [anchor] = useState({ date: memory.date, id: memory.id });
  const timeline = useTimeline({ ...query, hasVisualMedia: true }, anchor);
  const { data, isPending } = timeline.pagesQuery;
  const items = useMemo(() => listViewerItems(data?.pages ?? [], memory), [data, memory]);
  if (isPending || items.length === 0) return null;

  function showMemory({ id }) {
    onClose();
    openMemory(id);
  }

  return (
    <MediaViewer
      items={items}
      initialIndex={Math.max(0, items.map(getMediaKey).indexOf(getMediaKey(item)))}
      renderStatus={({ itemIndex, itemCount }) => (
        <PageIndicator pageIndex={itemIndex} pageCount={itemCount} />
      )}
      renderCaption={(visibleItem) => (
        <ViewerCaption
          memory={visibleItem.memory}
          birthDate={child.birthDate}
          onPress={() => showMemory(visibleItem.memory)}
        />
      )}
      onNearStart={timeline.loadNewerPage}
      onNearEnd={timeline.loadOlderPage}
      onClose={onClose}
    />
  );
}

function listViewerItems(pages, openedMemory) {
  const listedMemories = pages.flatMap((page) => page.memories);
  const isListed = listedMemories.some(({ id }) => id === openedMemory.id);
  return (isListed ? listedMemories : [openedMemory]).flatMap((memory) => {
    const items = filterVisualMedia(memory.media);
    return items.map((item, itemIndex) => ({
      ...item,
      memory,
      itemIndex,
      itemCount: items.length,
    }));
  });
}
