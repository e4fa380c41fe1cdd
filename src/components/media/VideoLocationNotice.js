import { useTranslation } from 'react-i18next';
import { useHasVideoWarning } from '../../hooks/media/useVideoCleaning.js';
import Notice from '../common/status/Notice.js';

export default function VideoLocationNotice({ memory }) {
  const { t } = useTranslation();
  const hasWarning = useHasVideoWarning(memory);
  if (!hasWarning) return null;
  return <Notice icon="location-outline" color="warning" message={t('videoLocation.notice')} />;
}
