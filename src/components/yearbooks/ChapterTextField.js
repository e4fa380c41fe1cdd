import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/controls/Button.js';
import TextField from '../common/forms/TextField.js';
import Notice from '../common/status/Notice.js';
import ExcerptPicker from './ExcerptPicker.js';

export default function ChapterTextField({ form, excerpts }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isEdited = form.values.text !== null;

  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={t('yearbook.text')}
        hint={t(isEdited ? 'yearbook.editedTextHint' : 'yearbook.suggestedTextHint')}
        error={form.getFieldError('text')}
        value={form.text}
        onChangeText={form.setText}
        style={styles.input}
      />
      {form.hasPrivateText && (
        <Notice icon="lock-closed-outline" color="warning" message={t('yearbook.privateText')} />
      )}
      {excerpts.length > 0 && (
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label={t('yearbook.addFromJournal')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isEdited && (
        <Button variant="text" label={t('yearbook.useSuggestedText')} onPress={form.resetText} />
      )}
      {isPickerOpen && (
        <ExcerptPicker
          excerpts={excerpts}
          text={form.text}
          onAdd={form.appendText}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm }, input: { minHeight: 200 } });
