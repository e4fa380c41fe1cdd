import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback, useFeedbackControls } from '../../hooks/useFeedback.js';
import { SPACING } from '../../utils/theme.js';
import Card from '../common/cards/Card.js';
import Screen from '../common/screens/Screen.js';
import MessageView from '../common/status/MessageView.js';
import Notice from '../common/status/Notice.js';
import QueryView from '../common/status/QueryView.js';
import MemorySummary from '../memories/MemorySummary.js';
import CommentForm from './CommentForm.js';
import CommentMenu from './CommentMenu.js';
import CommentRow from './CommentRow.js';

export default function CommentsScreen({ memory, isWriting }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const feedbackQuery = useFeedback(memory.id);
  const { canComment } = useFeedbackControls(memory);
  const scrollViewRef = useRef(null);
  const scrollToLatest = () => scrollViewRef.current?.scrollToEnd();
  const paddingBottom = SPACING.lg + (canComment ? 0 : insets.bottom);

  function renderComments({ comments }) {
    if (comments.length === 0) {
      return <MessageView icon="chatbubble-outline" title={t('comments.emptyTitle')} />;
    }
    return (
      <Card isPadded style={styles.comments}>
        {comments.map((comment) => (
          <CommentRow key={comment.id} selectable comment={comment}>
            <CommentMenu comment={comment} />
          </CommentRow>
        ))}
      </Card>
    );
  }

  return (
    <Screen title={t('comments.title')}>
      {/* The keyboard covers the home bar, for which the form has its own padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
          onLayout={scrollToLatest}
          onContentSizeChange={scrollToLatest}
        >
          <MemorySummary memory={memory} />
          {memory.isPrivate && canComment && <Notice message={t('comments.privateNotice')} />}
          <QueryView query={feedbackQuery}>{renderComments}</QueryView>
        </ScrollView>
        {canComment && (
          <CommentForm memoryId={memory.id} autoFocus={isWriting || memory.commentCount === 0} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  comments: { gap: SPACING.lg },
});
