import { useTranslation } from 'react-i18next';
import ProgressPanel from '../common/status/ProgressPanel.js';

/** Shows the download of a `useMutationAfterDownload`. */
export default function DownloadProgress({ mutation }) {
  const { t } = useTranslation();
  if (!mutation.isDownloading) return null;
  return <ProgressPanel label={t('missingFiles.downloading')} mutation={mutation} />;
}
