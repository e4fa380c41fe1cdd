import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDismissInterview, useInterview } from '../../hooks/useQuestions.js';
import { showSnackbar } from '../../store/snackbar.js';
import Button from '../common/controls/Button.js';
import PromptCard from './PromptCard.js';

export default function InterviewCard({ child }) {
  const { t } = useTranslation();
  const { data: interview } = useInterview(child.id);
  const dismissMutation = useDismissInterview();
  if (!interview) return null;
  const { ageInYears, questions } = interview;
  const hasAnswer = questions.some(({ answer }) => answer);

  function dismissInterview() {
    dismissMutation.mutate({ childId: child.id, ageInYears });
    showSnackbar(t('interview.dismissed'), {
      label: t('common.undo'),
      onPress: () => dismissMutation.mutate({ childId: child.id, ageInYears: null }),
    });
  }

  return (
    <PromptCard
      overline={t('interview.title')}
      title={t('interview.heading', { name: child.name, ageInYears })}
      dismissAction={{ label: t('interview.dismiss'), onPress: dismissInterview }}
    >
      <Button
        isCompact
        label={t(hasAnswer ? 'interview.continue' : 'interview.start')}
        onPress={() => router.navigate('/interview')}
      />
    </PromptCard>
  );
}
