import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/controls/Button.js';
import IconButton from '../common/controls/IconButton.js';
import { listMediaSources } from './mediaSources.js';
import SummaryBar from './SummaryBar.js';

// More buttons of the regular size would leave no room for Save at a width of 320 points.
const MAX_REGULAR_SOURCE_COUNT = 2;

/** What the user must check before saving, the media sources and Save, all above the keyboard. */
export default function ComposerFooter({ child, editor, draftMedia, onSave }) {
  const { t } = useTranslation();
  const { isAddingMedia } = draftMedia;
  const sources = isAddingMedia ? [] : listMediaSources(editor.draft.memory, draftMedia);

  return (
    <View style={styles.footer}>
      <SummaryBar child={child} editor={editor} isChildLocked={isAddingMedia} />
      <View style={styles.actions}>
        {sources.map(({ name, icon, onPress }) => (
          <IconButton
            key={name}
            icon={icon}
            size={sources.length > MAX_REGULAR_SOURCE_COUNT ? 'minimum' : 'regular'}
            label={t(`composer.${name}`)}
            onPress={onPress}
          />
        ))}
        <Button
          label={t('common.save')}
          disabled={isAddingMedia}
          isLoading={editor.saveMutation.isSubmitted}
          style={styles.saveButton}
          onPress={onSave}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  saveButton: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
