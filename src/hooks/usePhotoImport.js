import { useCallback, useEffect, useMemo, useState } from 'react';
import { importPhotos } from '../services/photoImport/importing.js';
import { deletePhotoFiles, pickPhotos } from '../services/photoImport/picking.js';
import {
  applyChosenDate,
  applyDurationLimit,
  applySiblings,
  applyTypedTitle,
  exceedsDurationLimit,
  findTypedTitle,
  listReviewDays,
  listSelectedEntries,
} from '../services/photoImport/review.js';
import { groupByKey, listIds } from '../utils/collections.js';
import { useCancellableMutation } from './common/useCancellableMutation.js';
import { useServiceContext } from './common/useServiceContext.js';

/** `data` is the picked photos. Their files are deleted at the next pick, and with the screen. */
export function usePickPhotos() {
  const context = useServiceContext();
  const mutation = useCancellableMutation(pickPhotos);
  const { data: photos } = mutation;

  useEffect(() => {
    if (!photos) return;
    return () => {
      deletePhotoFiles(context, photos);
    };
  }, [context, photos]);

  return mutation;
}

/** Holds the user's choices for `pickedPhotos`, and imports them. A stopped import can run again. */
export function usePhotoReview(child, pickedPhotos) {
  const [reviewedPhotos, setReviewedPhotos] = useState(pickedPhotos);
  // Separate from `photos`, so that typing a title does not regroup hundreds of them.
  const [titlesByPhotoId, setTitlesByPhotoId] = useState({});
  const [isPrivate, setIsPrivate] = useState(false);
  const [siblings, setSiblings] = useState([]);
  // Derived, so that a purchase during the review admits the longer videos.
  const photos = useMemo(
    () => applyDurationLimit(applySiblings(reviewedPhotos, siblings), child.plan),
    [reviewedPhotos, siblings, child.plan],
  );
  const { days, setDayGrouping, setAllGrouping } = useReviewDays(photos, child.plan);
  const photosByStatus = useMemo(() => groupByKey(photos, (photo) => photo.status), [photos]);
  const listPhotos = useCallback((status) => photosByStatus.get(status) ?? [], [photosByStatus]);

  const importMutation = useCancellableMutation(importPhotos, {
    onSuccess: ({ statusesByPhotoId }) =>
      setReviewedPhotos((current) =>
        current.map((photo) => ({
          ...photo,
          status: statusesByPhotoId.get(photo.id) ?? photo.status,
        })),
      ),
  });

  const updatePhotos = useCallback((targetPhotos, updatePhoto) => {
    const ids = new Set(listIds(targetPhotos));
    setReviewedPhotos((current) =>
      current.map((photo) => (ids.has(photo.id) ? updatePhoto(photo) : photo)),
    );
  }, []);

  const setStatus = useCallback(
    (targetPhoto, status) => updatePhotos([targetPhoto], (photo) => ({ ...photo, status })),
    [updatePhotos],
  );

  const setTitle = useCallback((entry, title) => {
    setTitlesByPhotoId((current) => applyTypedTitle(entry, current, title));
  }, []);

  return {
    days,
    isPrivate,
    siblings,
    importMutation,
    listPhotos,
    hasPremiumVideo: listPhotos('tooLong').some((video) => !exceedsDurationLimit(video, 'premium')),
    getTypedTitle: (entry) => findTypedTitle(entry, titlesByPhotoId),
    chooseDate: (targetPhotos, date) =>
      updatePhotos(targetPhotos, (photo) => applyChosenDate(photo, date)),
    setStatus,
    setTitle,
    setDayGrouping,
    setAllGrouping,
    setIsPrivate,
    setSiblings,
    startImport: () =>
      importMutation.mutate({
        childId: child.id,
        siblingIds: listIds(siblings),
        isPrivate,
        entries: listSelectedEntries(days, titlesByPhotoId),
      }),
  };
}

/** With Premium, every day starts grouped, including one that a chosen date adds later. */
function useReviewDays(photos, plan) {
  const [isGroupedByDefault, setIsGroupedByDefault] = useState(plan === 'premium');
  const [isGroupedByDate, setIsGroupedByDate] = useState({});
  const days = useMemo(() => {
    const groupedDates = photos
      .map((photo) => photo.date)
      .filter((date) => isGroupedByDate[date] ?? isGroupedByDefault);
    return listReviewDays(photos, new Set(groupedDates));
  }, [photos, isGroupedByDate, isGroupedByDefault]);

  function setDayGrouping(date, isGrouped) {
    setIsGroupedByDate((current) => ({ ...current, [date]: isGrouped }));
  }

  function setAllGrouping(isGrouped) {
    setIsGroupedByDefault(isGrouped);
    setIsGroupedByDate({});
  }

  return { days, setDayGrouping, setAllGrouping };
}
