import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeedback, useFeedbackControls } from '../../hooks/useFeedback.js';
import { formatReactionAuthors } from '../../utils/feedbackFormatters.js';
import { openComments } from '../../utils/navigation.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import QueryView from '../common/status/QueryView.js';
import CommentMenu from './CommentMenu.js';
import CommentRow from './CommentRow.js';
import ReactionButton from './ReactionButton.js';

const PREVIEW_COMMENT_COUNT = 3;

/** The hearts and the latest comments in Memory Detail. */
export default function FeedbackSection({ memory }) {
  const { t } = useTranslation();
  const { canReact, canComment } = useFeedbackControls(memory);
  const { id, reactionCount, commentCount } = memory;
  const feedbackQuery = useFeedback(id);
  if (!canReact && reactionCount + commentCount === 0) return null;

  return (
    <QueryView query={feedbackQuery}>
      {({ reactions, comments }) => (
        <Card isPadded>
          {(canReact || reactions.length > 0) && (
            <View style={styles.reactions}>
              <ReactionButton memory={memory} />
              <AppText variant="small" color="textMuted" style={styles.names}>
                {reactions.length > 0 ? formatReactionAuthors(t, reactions) : t('reactions.hint')}
              </AppText>
            </View>
          )}
          {comments.length > PREVIEW_COMMENT_COUNT && (
            <Button
              variant="text"
              label={t('comments.showAll', { count: comments.length })}
              onPress={() => openComments(id)}
            />
          )}
          {comments.slice(-PREVIEW_COMMENT_COUNT).map((comment) => (
            <CommentRow key={comment.id} selectable comment={comment}>
              <CommentMenu comment={comment} />
            </CommentRow>
          ))}
          {canComment && (
            <Button
              variant="secondary"
              isCompact
              icon="chatbubble-outline"
              label={t('comments.write')}
              onPress={() => openComments(id, { intent: 'write' })}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  reactions: { flexDirection: 'row', alignItems: 'center', margin: -SPACING.sm, marginRight: 0 },
  names: { flex: 1 },
});
