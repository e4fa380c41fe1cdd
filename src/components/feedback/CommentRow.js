import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAuthorName } from '../../utils/feedbackFormatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import StatusPill from '../common/StatusPill.js';

/** `children` follow the text, and `textProps` go to the comment's body. */
export default function CommentRow({ comment, children, ...textProps }) {
  const { t } = useTranslation();
  const { body, createdAt, syncState } = comment;
  const authorName = formatAuthorName(t, comment);

  return (
    <View style={styles.row}>
      <Avatar name={authorName} />
      <View style={styles.text}>
        <AppText variant="small" weight="bold">
          {authorName}
        </AppText>
        <AppText {...textProps}>{body}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('comments.time', { createdAt })}
        </AppText>
        {syncState === 'error' && <StatusPill color="danger" label={t('memory.notSynced')} />}
        {syncState === 'pending' && <StatusPill color="warning" label={t('memory.pending')} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
