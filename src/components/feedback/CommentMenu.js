import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteComment } from '../../hooks/useFeedback.js';
import { formatAuthorName } from '../../utils/feedbackFormatters.js';
import { SPACING } from '../../utils/theme.js';
import IconButton from '../common/controls/IconButton.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import BottomSheet from '../common/overlays/BottomSheet.js';

export default function CommentMenu({ comment }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteComment();
  const sheetRef = useRef(null);
  const { id, isOwn, isDeletable } = comment;
  const title = isOwn
    ? t('comments.ownTitle')
    : t('comments.authorTitle', { name: formatAuthorName(t, comment) });

  async function reportComment() {
    await sheetRef.current.closeSheet();
    router.navigate(`/comment/report?commentId=${id}`);
  }

  async function deleteComment() {
    await sheetRef.current.closeSheet();
    deleteMutation.mutate(id);
  }

  if (isOwn && !isDeletable) return null;
  return (
    <View style={styles.menu}>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t('comments.options', { title })}
        onPress={() => sheetRef.current.openSheet()}
      />
      <BottomSheet ref={sheetRef} title={title}>
        <ListSection>
          {!isOwn && (
            <ListRow
              icon="flag-outline"
              title={t('report.title_comment')}
              onPress={reportComment}
            />
          )}
          {isDeletable && (
            <ListRow
              icon="trash-outline"
              color="danger"
              title={t('comments.delete')}
              onPress={deleteComment}
            />
          )}
        </ListSection>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({ menu: { marginHorizontal: -SPACING.sm } });
