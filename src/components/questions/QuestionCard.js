import { useTranslation } from 'react-i18next';
import { useQuestionKey, useSwapQuestion } from '../../hooks/useQuestions.js';
import Button from '../common/controls/Button.js';
import { openAnswerComposer } from './openAnswerComposer.js';
import PromptCard from './PromptCard.js';

/** `dismissAction` is that of `PromptCard`. */
export default function QuestionCard({ child, dismissAction }) {
  const { t } = useTranslation();
  const questionKey = useQuestionKey(child.id);
  const swapMutation = useSwapQuestion();
  if (!questionKey) return null;
  const question = t(`questionTexts.${questionKey}`, { name: child.name });

  return (
    <PromptCard
      overline={t('questions.overline', { name: child.name })}
      title={question}
      dismissAction={dismissAction}
    >
      <Button
        isCompact
        label={t('questions.answer')}
        onPress={() => openAnswerComposer({ childId: child.id, questionKey, question })}
      />
      <Button
        variant="text"
        label={t('questions.swap')}
        onPress={() => swapMutation.mutate(child.id)}
      />
    </PromptCard>
  );
}
