import { useTranslation } from 'react-i18next';
import FooterBar from '../common/screens/FooterBar.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';
import ProgressPanel from '../common/status/ProgressPanel.js';
import { formatPhotoCount } from './formatPhotoCount.js';

export default function ImportProgress({ importMutation }) {
  const { t } = useTranslation();
  const photos = importMutation.variables.entries.flatMap((entry) => entry.photos);
  const percentage = Math.round(importMutation.progress * 100);

  return (
    <ScrollScreen
      title={t('timeline.importPhotos')}
      footer={
        <FooterBar>
          <ProgressPanel
            label={t('photoImport.progress', { percentage })}
            mutation={importMutation}
          />
        </FooterBar>
      }
    >
      <MessageView
        icon="download-outline"
        title={formatPhotoCount(t, 'photoImport.progressTitle', photos)}
        message={t('photoImport.progressMessage')}
      />
    </ScrollScreen>
  );
}
