import { useCallback, useEffect, useMemo, useState } from 'react';
import { deleteAssetFiles } from '../services/media/files.js';
import { importPhotos } from '../services/photoImport/importing.js';
import { pickPhotos } from '../services/photoImport/picking.js';
import {
  findTypedTitle,
  listReviewDays,
  listSelectedEntries,
} from '../services/photoImport/review.js';
import { groupByKey, listIds } from '../utils/collections.js';
import { useCancellableMutation } from './useCancellableMutation.js';
import { useJournal } from './useJournal.js';

/** `data` is the picked photos. Their files are deleted at the next pick, and with the screen. */
export function usePickPhotos() {
  const context = useJournal();
  const mutation = useCancellableMutation(pickPhotos);
  const { data: photos } = mutation;

  useEffect(() => {
    if (!photos) return;
    return () => {
      deleteAssetFiles(
        context,
        photos.map((photo) => photo.asset),
      );
    };
  }, [context, photos]);

  return mutation;
}

/** Holds the user's choices for `pickedPhotos`, and imports them. A stopped import can run again. */
export function usePhotoReview(childId, pickedPhotos) {
  const [photos, setPhotos] = useState(pickedPhotos);
  const [groupedDates, setGroupedDates] = useState(() => new Set());
  // Separate from `photos`, so that typing a title does not regroup hundreds of them.
  const [titlesByPhotoId, setTitlesByPhotoId] = useState({});
  const [isPrivate, setIsPrivate] = useState(false);
  const days = useMemo(() => listReviewDays(photos, groupedDates), [photos, groupedDates]);
  const photosByStatus = useMemo(() => groupByKey(photos, (photo) => photo.status), [photos]);

  const importMutation = useCancellableMutation(importPhotos, {
    onSuccess: ({ statusesByPhotoId }) =>
      setPhotos((current) =>
        current.map((photo) => ({
          ...photo,
          status: statusesByPhotoId.get(photo.id) ?? photo.status,
        })),
      ),
  });

  const updatePhotos = useCallback((targetPhotos, changes) => {
    const ids = new Set(listIds(targetPhotos));
    setPhotos((current) =>
      current.map((photo) => (ids.has(photo.id) ? { ...photo, ...changes } : photo)),
    );
  }, []);

  const setTitle = useCallback((photoId, title) => {
    setTitlesByPhotoId((current) => ({ ...current, [photoId]: title }));
  }, []);

  function setGrouping(dates, isGrouped) {
    const otherDates = [...groupedDates].filter((date) => !dates.includes(date));
    setGroupedDates(new Set(isGrouped ? [...otherDates, ...dates] : otherDates));
  }

  return {
    days,
    photosByStatus,
    isPrivate,
    importMutation,
    countPhotos: (status) => photosByStatus.get(status)?.length ?? 0,
    getTypedTitle: (entry) => findTypedTitle(entry, titlesByPhotoId),
    updatePhotos,
    setTitle,
    setGrouping,
    setIsPrivate,
    startImport: () =>
      importMutation.mutate({
        childId,
        isPrivate,
        entries: listSelectedEntries(days, titlesByPhotoId),
      }),
  };
}
