import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard.js';
import { useAddComment } from '../../hooks/useFeedback.js';
import { CONTROL_SIZES, SPACING } from '../../utils/theme.js';
import IconButton from '../common/controls/IconButton.js';
import TextField from '../common/forms/TextField.js';
import FooterBar from '../common/screens/FooterBar.js';

export default function CommentForm({ memoryId, autoFocus }) {
  const { t } = useTranslation();
  const [body, setBody] = useState('');
  const addMutation = useAddComment();
  const hasText = body.trim() !== '';
  useDiscardGuard(hasText, {
    title: t('comments.discardTitle'),
    message: t('comments.discardMessage'),
  });

  function changeBody(text) {
    setBody(text);
    addMutation.clearError();
  }

  return (
    <FooterBar style={styles.bar}>
      <View style={styles.field}>
        <TextField
          multiline
          autoFocus={autoFocus}
          aria-label={t('comments.ownTitle')}
          placeholder={t('comments.write')}
          error={addMutation.getFieldError('body')}
          value={body}
          onChangeText={changeBody}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="arrow-up"
        variant="accent"
        size="regular"
        label={t('comments.send')}
        disabled={!hasText}
        onPress={() => addMutation.mutate({ memoryId, body }, { onSuccess: () => setBody('') })}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
  input: { minHeight: CONTROL_SIZES.regular, maxHeight: 132 },
});
