import { AppError } from '@minnebo/domain/errors.js';
import { useTranslation } from 'react-i18next';
import { usePickPhotos } from '../../hooks/usePhotoImport.js';
import Button from '../common/controls/Button.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';
import ErrorScreen from '../common/screens/ErrorScreen.js';
import FooterBar from '../common/screens/FooterBar.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';
import ProgressPanel from '../common/status/ProgressPanel.js';
import PickedPhotos from './PickedPhotos.js';

/** Explains the import and opens the picker. After a pick, it renders `PickedPhotos`. */
export default function PhotoImport({ child }) {
  const { t } = useTranslation();
  const pickMutation = usePickPhotos();
  const pickPhotos = () => pickMutation.mutate(child.id);

  if (!child.canAddMemory) {
    return (
      <ErrorScreen error={new AppError('forbidden', `role ${child.role} cannot add memories`)} />
    );
  }
  if (pickMutation.data?.length > 0) {
    const photos = pickMutation.data;
    return (
      <PickedPhotos key={photos[0].id} child={child} photos={photos} onPickMore={pickPhotos} />
    );
  }
  return (
    <ScrollScreen
      title={t('timeline.importPhotos')}
      footer={
        <FooterBar>
          {pickMutation.isPending ? (
            <ProgressPanel label={t('photoImport.reading')} mutation={pickMutation} />
          ) : (
            <Button icon="images-outline" label={t('photoImport.choose')} onPress={pickPhotos} />
          )}
        </FooterBar>
      }
    >
      <MessageView
        icon="images-outline"
        title={t('photoImport.introTitle', { name: child.name })}
        message={t('photoImport.introMessage')}
      />
      <ListSection>
        <RowContent icon="calendar-outline" title={t('photoImport.introDates')} />
        <RowContent icon="copy-outline" title={t('photoImport.introDuplicates')} />
        <RowContent icon="location-outline" title={t('photoImport.introLocation')} />
      </ListSection>
    </ScrollScreen>
  );
}
