import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { resetTimelineQuery } from '../../store/timelineQuery.js';
import { getErrorMessage } from '../../utils/errors.js';
import Button from '../common/Button.js';
import FooterBar from '../common/FooterBar.js';
import ListSection from '../common/ListSection.js';
import MessageView from '../common/MessageView.js';
import RowContent from '../common/RowContent.js';
import ScrollScreen from '../common/ScrollScreen.js';

export default function ImportResult({ review, onPickMore }) {
  const { t } = useTranslation();
  const { importMutation } = review;
  const stopError = importMutation.data?.stopError;

  return (
    <ScrollScreen
      title={t('timeline.importPhotos')}
      footer={
        <FooterBar>
          {stopError ? (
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
      <MessageView {...getHeadline(t, stopError, review.countPhotos('imported'))} />
      <ListSection>
        {listResultRows(review).map(({ name, count, ...content }) => (
          <RowContent key={name} title={t(`photoImport.result.${name}`, { count })} {...content} />
        ))}
      </ListSection>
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

function listResultRows({ countPhotos, photosByStatus }) {
  const unreadableNames = (photosByStatus.get('unreadable') ?? []).map(
    ({ asset }) => asset.fileName,
  );
  return [
    { name: 'imported', count: countPhotos('imported'), icon: 'images-outline', color: 'success' },
    { name: 'remaining', count: countPhotos('selected'), icon: 'hourglass-outline' },
    { name: 'duplicate', count: countPhotos('duplicate'), icon: 'copy-outline' },
    { name: 'skipped', count: countPhotos('skipped'), icon: 'remove-circle-outline' },
    { name: 'undated', count: countPhotos('undated'), icon: 'calendar-outline' },
    {
      name: 'unreadable',
      count: unreadableNames.length,
      icon: 'warning-outline',
      color: 'warning',
      subtitle: unreadableNames.filter(Boolean).join(', '),
    },
  ].filter((row) => row.count > 0);
}
