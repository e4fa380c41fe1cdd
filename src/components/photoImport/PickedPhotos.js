import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { usePhotoReview } from '../../hooks/usePhotoImport.js';
import ImportProgress from './ImportProgress.js';
import ImportResult from './ImportResult.js';
import ImportReview from './ImportReview.js';

/** Takes one pick of `photos` through the review, the import and its result. */
export default function PickedPhotos({ child, photos, onPickMore }) {
  const review = usePhotoReview(child.id, photos);
  const { days, importMutation, countPhotos } = review;
  const hasResult = importMutation.isSuccess || days.length + countPhotos('undated') === 0;
  useDiscardGuard(!hasResult);

  if (importMutation.isPending) return <ImportProgress importMutation={importMutation} />;
  if (hasResult) return <ImportResult review={review} onPickMore={onPickMore} />;
  return <ImportReview child={child} review={review} />;
}
