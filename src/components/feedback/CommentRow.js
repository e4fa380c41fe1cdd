import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { formatAuthorName } from '../../utils/feedbackFormatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import StatusPill from '../common/status/StatusPill.js';

const AVATAR_SIZE = 36;

/** `children` follow the author's name, and `textProps` go to the comment's body. */
export default function CommentRow({ comment, children, ...textProps }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { body, createdAt, syncState } = comment;
  const authorName = formatAuthorName(t, comment);

  return (
    <View>
      <View style={styles.header}>
        {!hasLargeText && <Avatar name={authorName} size={AVATAR_SIZE} />}
        <View style={styles.author}>
          <AppText variant="small" weight="bold">
            {authorName}
          </AppText>
          <AppText variant="caption" color="textMuted" maxSize="compact">
            {t('comments.time', { createdAt })}
          </AppText>
        </View>
        {children}
      </View>
      <View style={[styles.body, !hasLargeText && styles.indented]}>
        <AppText {...textProps}>{body}</AppText>
        {syncState === 'error' && <StatusPill color="danger" label={t('memory.notSynced')} />}
        {syncState === 'pending' && <StatusPill color="warning" label={t('memory.pending')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  author: { flex: 1 },
  body: { gap: SPACING.xs },
  indented: { marginLeft: AVATAR_SIZE + SPACING.md },
});
