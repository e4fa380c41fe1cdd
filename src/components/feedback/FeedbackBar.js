import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeedbackControls } from '../../hooks/useFeedback.js';
import { openComments } from '../../utils/navigation.js';
import { SPACING } from '../../utils/theme.js';
import FeedbackCount from './FeedbackCount.js';
import ReactionButton from './ReactionButton.js';

/** The last row of a memory's card. */
export default function FeedbackBar({ memory }) {
  const { t } = useTranslation();
  const { canReact, canComment } = useFeedbackControls(memory);
  const { id, reactionCount, commentCount } = memory;
  if (!canReact && reactionCount + commentCount === 0) return null;

  return (
    <View style={styles.bar}>
      <ReactionButton memory={memory} />
      {(canComment || commentCount > 0) && (
        <FeedbackCount
          icon="chatbubble-outline"
          count={commentCount}
          countLabel={t('comments.count', { count: commentCount })}
          action={{
            label: t(commentCount > 0 ? 'comments.show' : 'comments.write'),
            onPress: () => openComments(id),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
