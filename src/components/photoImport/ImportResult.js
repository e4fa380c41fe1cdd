import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { resetTimelineQuery } from '../../store/timelineQuery.js';
import { getErrorMessage } from '../../utils/errors.js';
import Button from '../common/controls/Button.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';
import FooterBar from '../common/screens/FooterBar.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';
import { formatPhotoCount } from './formatPhotoCount.js';
import LongVideoNotice from './LongVideoNotice.js';

export default function ImportResult({ child, review, onPickMore }) {
  const { t } = useTranslation();
  const { importMutation, listPhotos } = review;
  const stopError = importMutation.data?.stopError;
  const rows = listResultRows(review);

  return (
    <ScrollScreen
      title={t('timeline.importPhotos')}
      footer={
        <FooterBar>
          {listPhotos('selected').length > 0 ? (
            <Button
              variant="secondary"
              label={t('photoImport.resume')}
              onPress={importMutation.reset}
            />
          ) : (
            <Button variant="secondary" label={t('photoImport.chooseMore')} onPress={onPickMore} />
          )}
          <Button label={t('common.goToTimeline')} onPress={openTimeline} />
        </FooterBar>
      }
    >
      <MessageView {...getHeadline(t, stopError, listPhotos('imported').length)} />
      {rows.length > 0 && (
        <ListSection>
          {rows.map(({ name, photos, ...content }) => (
            <RowContent
              key={name}
              title={formatPhotoCount(t, `photoImport.result.${name}`, photos)}
              {...content}
            />
          ))}
        </ListSection>
      )}
      <LongVideoNotice child={child} review={review} />
    </ScrollScreen>
  );
}

function openTimeline() {
  resetTimelineQuery();
  router.dismissTo('/');
}

function getHeadline(t, stopError, importedCount) {
  if (stopError?.code === 'cancelled') {
    return { icon: 'pause-outline', title: t('photoImport.cancelledTitle') };
  }
  if (stopError) {
    const message = getErrorMessage(t, stopError);
    return {
      icon: 'alert-circle-outline',
      color: 'danger',
      title: t('photoImport.stoppedTitle'),
      message,
    };
  }
  if (importedCount === 0) {
    return { icon: 'images-outline', title: t('photoImport.nothingNewTitle') };
  }
  return { icon: 'checkmark', color: 'success', title: t('photoImport.doneTitle') };
}

function listResultRows({ listPhotos }) {
  const likelyDuplicates = listPhotos('skipped').filter((photo) => photo.match === 'likely');
  const deselectedPhotos = listPhotos('skipped').filter((photo) => photo.match !== 'likely');
  const duplicates = [...listPhotos('duplicate'), ...likelyDuplicates];
  const unreadableNames = listPhotos('unreadable').map(({ asset }) => asset.fileName);
  return [
    { name: 'imported', photos: listPhotos('imported'), icon: 'images-outline', color: 'success' },
    { name: 'remaining', photos: listPhotos('selected'), icon: 'hourglass-outline' },
    { name: 'duplicate', photos: duplicates, icon: 'copy-outline' },
    { name: 'skipped', photos: deselectedPhotos, icon: 'remove-circle-outline' },
    { name: 'undated', photos: listPhotos('undated'), icon: 'calendar-outline' },
    {
      name: 'unreadable',
      photos: listPhotos('unreadable'),
      icon: 'warning-outline',
      color: 'warning',
      subtitle: unreadableNames.filter(Boolean).join(', '),
    },
  ].filter((row) => row.photos.length > 0);
}
