import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteComment } from '../../hooks/useFeedback.js';
import { formatAuthorName } from '../../utils/feedbackFormatters.js';
import { SPACING } from '../../utils/theme.js';
import MenuButton from '../common/overlays/MenuButton.js';

export default function CommentMenu({ comment }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteComment();
  const { id, isOwn, isDeletable } = comment;
  const title = isOwn
    ? t('comments.ownTitle')
    : t('comments.authorTitle', { name: formatAuthorName(t, comment) });
  const items = [
    !isOwn && {
      icon: 'flag-outline',
      title: t('report.title_comment'),
      onPress: () => router.navigate(`/comment/report?commentId=${id}`),
    },
    isDeletable && {
      icon: 'trash-outline',
      color: 'danger',
      title: t('comments.delete'),
      onPress: () => deleteMutation.mutate(id),
    },
  ].filter(Boolean);
  if (items.length === 0) return null;

  return (
    <View style={styles.menu}>
      <MenuButton title={title} label={t('comments.options', { title })} items={items} />
    </View>
  );
}

const styles = StyleSheet.create({ menu: { marginHorizontal: -SPACING.sm } });
