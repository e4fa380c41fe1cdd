import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChapterForm } from '../../hooks/useYearbookForms.js';
import AppText from '../common/AppText.js';
import Button from '../common/controls/Button.js';
import FormScreen from '../common/forms/FormScreen.js';
import ChapterPhotosField from './ChapterPhotosField.js';
import ChapterTextField from './ChapterTextField.js';

export default function ChapterForm({ chapter }) {
  const { t } = useTranslation();
  const form = useChapterForm(chapter);

  return (
    <FormScreen
      title={t('yearbook.book.chapter', { month: chapter.month })}
      footer={<Button label={t('common.save')} isLoading={form.isSaving} onPress={form.saveForm} />}
    >
      <View>
        <AppText variant="title">{chapter.title}</AppText>
        <AppText variant="small" color="textMuted">
          {chapter.subtitle}
        </AppText>
      </View>
      <ChapterPhotosField form={form} chapter={chapter} />
      <ChapterTextField form={form} excerpts={chapter.excerpts} />
    </FormScreen>
  );
}
