import { useTranslation } from 'react-i18next';
import {
  useMarkVideoWarningsRead,
  useMemoryWithUnreadWarning,
} from '../../hooks/media/useVideoCleaning.js';
import { openMemory } from '../../utils/navigation.js';
import Notice from '../common/status/Notice.js';

/** Names one memory at a time whose video could not be cleaned, until the user has opened it. */
export default function VideoLocationBanner({ childId }) {
  const { t } = useTranslation();
  const memory = useMemoryWithUnreadWarning(childId);
  const markReadMutation = useMarkVideoWarningsRead();
  if (!memory) return null;
  const { id, title, date } = memory;

  function showMemory() {
    markReadMutation.mutate(memory);
    openMemory(id);
  }

  return (
    <Notice
      icon="location-outline"
      color="warning"
      message={t(title ? 'videoLocation.banner' : 'videoLocation.bannerUntitled', { title, date })}
      action={{ label: t('videoLocation.showMemory'), onPress: showMemory }}
    />
  );
}
