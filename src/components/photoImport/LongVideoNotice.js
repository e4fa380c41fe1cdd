import { PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { useTranslation } from 'react-i18next';
import { openPremiumSheet } from '../../store/premiumSheet.js';
import { formatDuration } from '../../utils/formatters.js';
import Notice from '../common/status/Notice.js';

/** Names the picked videos that are longer than the plan of `child` allows. */
export default function LongVideoNotice({ child, review }) {
  const { t } = useTranslation();
  const videos = review.listPhotos('tooLong');
  if (videos.length === 0) return null;

  const seconds = PLAN_LIMITS[child.plan].videoDurationSec;
  const heading = t('photoImport.tooLong', {
    context: child.plan,
    count: videos.length,
    seconds,
    minutes: seconds / 60,
  });
  const canUpgrade = child.canManage && review.hasPremiumVideo;

  return (
    <Notice
      icon="videocam-outline"
      color="warning"
      message={[heading, ...videos.map((video) => describeVideo(t, video))].join('\n')}
      action={
        canUpgrade && {
          label: t('photoImport.seePremium'),
          onPress: () => openPremiumSheet('videoDurationSec'),
        }
      }
    />
  );
}

/** The date identifies a video whose `fileName` is missing, or is only a number. */
function describeVideo(t, { asset: { fileName, durationSec }, date }) {
  return [fileName, date && t('format.shortDate', { date }), formatDuration(durationSec)]
    .filter(Boolean)
    .join(' · ');
}
