import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCoverForm } from '../../hooks/useYearbookForms.js';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/controls/Button.js';
import Field from '../common/forms/Field.js';
import FormScreen from '../common/forms/FormScreen.js';
import TextField from '../common/forms/TextField.js';
import Notice from '../common/status/Notice.js';
import BookCover from './BookCover.js';
import PhotoPicker from './PhotoPicker.js';
import PrivatePill from './PrivatePill.js';
import ThemeField from './ThemeField.js';

export default function CoverForm({ yearbook }) {
  const { t } = useTranslation();
  const form = useCoverForm(yearbook);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { photo, values, updateValues } = form;

  function choosePhoto({ id }) {
    updateValues({ photoId: id });
    setIsPickerOpen(false);
  }

  return (
    <FormScreen
      title={t('yearbook.cover')}
      footer={<Button label={t('common.save')} isLoading={form.isSaving} onPress={form.saveForm} />}
    >
      <View style={styles.preview}>
        <BookCover title={values.title} photo={photo} theme={values.theme} width={180} />
        {photo?.memory.isPrivate && <PrivatePill />}
      </View>
      <ThemeField value={values.theme} onChange={(theme) => updateValues({ theme })} />
      <TextField
        label={t('yearbook.coverTitle')}
        value={values.title}
        error={form.getFieldError('title')}
        enterKeyHint="done"
        onChangeText={(title) => updateValues({ title })}
      />
      <Field label={t('yearbook.coverPhoto')}>
        {yearbook.photos.length > 0 ? (
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('yearbook.choosePhoto')}
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <Notice icon="leaf-outline" message={t('yearbook.noPhotosInYear')} />
        )}
        {values.photoId !== null && (
          <Button
            variant="text"
            label={t('yearbook.useSuggestedPhoto')}
            onPress={() => updateValues({ photoId: null })}
          />
        )}
      </Field>
      <TextField
        multiline
        label={t('yearbook.dedication')}
        hint={t('yearbook.dedicationHint')}
        value={values.dedication}
        error={form.getFieldError('dedication')}
        onChangeText={(dedication) => updateValues({ dedication })}
      />
      {isPickerOpen && (
        <PhotoPicker
          title={t('yearbook.coverPhoto')}
          role="radio"
          photos={yearbook.photos}
          selectedIds={[photo?.id]}
          onPressPhoto={choosePhoto}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', gap: SPACING.sm } });
