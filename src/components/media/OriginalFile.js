import { useTranslation } from 'react-i18next';
import { useOriginalSource } from '../../hooks/media/useMediaFiles.js';
import { getErrorMessage } from '../../utils/errors.js';
import Card from '../common/cards/Card.js';
import LoadingView from '../common/status/LoadingView.js';
import Notice from '../common/status/Notice.js';

/** Renders `children({ uri, headers, onError })` once `item` can be shown at full size. */
export default function OriginalFile({ item, errorStyle, children }) {
  const { t } = useTranslation();
  const { source, error, reportPlaybackError, reloadSource } = useOriginalSource(item);

  if (source) {
    return children({ uri: source.uri, headers: source.headers, onError: reportPlaybackError });
  }
  if (!error) return <LoadingView />;
  return (
    <Card style={errorStyle}>
      <Notice
        icon="cloud-offline-outline"
        color="warning"
        message={getErrorMessage(t, error)}
        action={{ label: t('common.retry'), onPress: reloadSource }}
      />
    </Card>
  );
}
