import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useApproveVideoUploads,
  useWaitingVideoCount,
} from '../../hooks/storage/useMeteredNetwork.js';
import Notice from '../common/status/Notice.js';

/** Offers to upload the videos that wait for Wi-Fi: those of `recordId`, or all without it. */
export default function WaitingVideoNotice({ recordId, style }) {
  const { t } = useTranslation();
  const videoCount = useWaitingVideoCount(recordId);
  const approveMutation = useApproveVideoUploads();
  if (videoCount === 0) return null;

  return (
    <View style={style}>
      <Notice
        icon="wifi-outline"
        message={recordId ? t('metered.waiting') : t('metered.videos', { count: videoCount })}
        action={{ label: t('metered.uploadNow'), onPress: () => approveMutation.mutate(recordId) }}
      />
    </View>
  );
}
