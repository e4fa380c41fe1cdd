import { useTranslation } from 'react-i18next';
import { useOriginalFile } from '../../hooks/useMediaFiles.js';
import { getErrorMessage } from '../../utils/errors.js';
import Card from '../common/Card.js';
import LoadingView from '../common/LoadingView.js';
import Notice from '../common/Notice.js';

/** Renders `children(uri)` once the full-size file of `item` is on the device. */
export default function OriginalFile({ item, children }) {
  const { t } = useTranslation();
  const { uri, error, retryDownload } = useOriginalFile(item);

  if (uri) return children(uri);
  if (!error) return <LoadingView />;
  return (
    <Card>
      <Notice
        icon="cloud-offline-outline"
        color="warning"
        message={getErrorMessage(t, error)}
        action={{ label: t('common.retry'), onPress: retryDownload }}
      />
    </Card>
  );
}
