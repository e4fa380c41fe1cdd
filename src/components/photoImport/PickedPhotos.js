import { useDiscardGuard } from '../../hooks/common/useDiscardGuard.js';
import { usePhotoReview } from '../../hooks/usePhotoImport.js';
import ImportProgress from './ImportProgress.js';
import ImportResult from './ImportResult.js';
import ImportReview from './ImportReview.js';

/** Renders the review, the progress or the result of importing `photos`. */
export default function PickedPhotos({ child, photos, onPickMore }) {
  const review = usePhotoReview(child, photos);
  const { days, importMutation, listPhotos } = review;
  const hasResult = importMutation.isSuccess || days.length + listPhotos('undated').length === 0;
  useDiscardGuard(!hasResult);

  if (importMutation.isPending) return <ImportProgress importMutation={importMutation} />;
  if (hasResult) return <ImportResult child={child} review={review} onPickMore={onPickMore} />;
  return <ImportReview child={child} review={review} />;
}
