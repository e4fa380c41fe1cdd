import { useTranslation } from 'react-i18next';
import { useFeedbackControls, useSetReaction } from '../../hooks/useFeedback.js';
import FeedbackCount from './FeedbackCount.js';

/** The heart. A viewer gets only its count. */
export default function ReactionButton({ memory }) {
  const { t } = useTranslation();
  const { canReact } = useFeedbackControls(memory);
  const reactionMutation = useSetReaction();
  const { id: memoryId, reactionCount, hasOwnReaction } = memory;
  const isFilled = hasOwnReaction || !canReact;
  const action = {
    label: t(hasOwnReaction ? 'reactions.remove' : 'reactions.add'),
    onPress: () => reactionMutation.mutate({ memoryId, hasOwnReaction: !hasOwnReaction }),
  };

  return (
    <FeedbackCount
      icon={isFilled ? 'heart' : 'heart-outline'}
      color={isFilled ? 'accent' : 'textMuted'}
      count={reactionCount}
      countLabel={t('reactions.count', { count: reactionCount })}
      action={canReact && action}
    />
  );
}
