import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../../hooks/settings/useSettings.js';
import { useDueQuestionType } from '../../hooks/useQuestions.js';
import { showSnackbar } from '../../store/snackbar.js';
import InterviewCard from './InterviewCard.js';
import QuestionCard from './QuestionCard.js';

/** The Timeline's birthday interview or question, if one is due. */
export default function DueQuestionCard({ child }) {
  const { t } = useTranslation();
  const type = useDueQuestionType(child.id);
  const settingsMutation = useUpdateSettings();
  if (!type) return null;
  if (type === 'interview') return <InterviewCard child={child} />;

  function hideQuestions() {
    settingsMutation.mutate({ areQuestionsHidden: true });
    showSnackbar(t('questions.hidden'), {
      label: t('common.undo'),
      onPress: () => settingsMutation.mutate({ areQuestionsHidden: false }),
    });
  }

  return (
    <QuestionCard
      child={child}
      dismissAction={{ label: t('questions.hide'), onPress: hideQuestions }}
    />
  );
}
