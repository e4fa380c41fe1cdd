import { MAX_TITLE_LENGTH } from '@minnebo/domain/records/fields.js';
import { countCodePoints, normalizeLine } from '@minnebo/domain/text.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { getFallbackTitle } from '../../utils/formatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import TextField from '../common/forms/TextField.js';
import MatchLegend from './MatchLegend.js';
import PhotoCheckbox from './PhotoCheckbox.js';
import { THUMBNAIL_SIZE } from './PickedThumbnail.js';

/** The photos and the title of one memory to import. `typedTitle` is undefined until the user types. */
function EntryCard({ entry, typedTitle, onChangeTitle, onChangeStatus, onChooseDate }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { date, photos } = entry;
  const fallbackTitle = getFallbackTitle(t, date);
  const title = typedTitle ?? fallbackTitle;
  const length = countCodePoints(normalizeLine(title));
  const manuallyDatedPhotos = photos.filter((photo) => photo.captureDate !== date);

  return (
    <Card style={styles.card}>
      {photos.map((photo) => (
        <PhotoCheckbox
          key={photo.id}
          photo={photo}
          onChangeStatus={(status) => onChangeStatus(photo, status)}
        />
      ))}
      <View style={photos.length > 1 || hasLargeText ? styles.fullWidth : styles.inlineField}>
        {photos.some((photo) => photo.status === 'selected') ? (
          <TextField
            aria-label={t('photoImport.titleLabel', { date })}
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            selectTextOnFocus={typedTitle === undefined}
            placeholder={fallbackTitle}
            value={title}
            error={
              length > MAX_TITLE_LENGTH &&
              t('errors.text_too_long', { length, maxLength: MAX_TITLE_LENGTH })
            }
            style={styles.title}
            onChangeText={(text) => onChangeTitle(entry, text)}
          />
        ) : (
          <AppText color="textMuted" align="center">
            {t('photoImport.skipped')}
          </AppText>
        )}
      </View>
      <MatchLegend photos={photos} />
      {manuallyDatedPhotos.length > 0 && (
        <Button
          variant="text"
          icon="calendar-outline"
          label={t('photoImport.changeDate')}
          style={styles.fullWidth}
          onPress={() => onChooseDate(manuallyDatedPhotos)}
        />
      )}
    </Card>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    padding: SPACING.md,
  },
  fullWidth: { width: '100%' },
  inlineField: { flex: 1 },
  title: { minHeight: THUMBNAIL_SIZE, paddingHorizontal: SPACING.md },
});
