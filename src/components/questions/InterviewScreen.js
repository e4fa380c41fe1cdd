import { useTranslation } from 'react-i18next';
import { useInterview } from '../../hooks/useQuestions.js';
import FormIntroduction from '../common/forms/FormIntroduction.js';
import QueryScreen from '../common/screens/QueryScreen.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import InterviewQuestion from './InterviewQuestion.js';

export default function InterviewScreen({ child }) {
  const { t } = useTranslation();
  const interviewQuery = useInterview(child.id);

  return (
    <QueryScreen title={t('interview.title')} query={interviewQuery}>
      {({ ageInYears, questions }) => (
        <ScrollScreen title={t('interview.title')}>
          <FormIntroduction
            icon="gift-outline"
            title={t('interview.heading', { name: child.name, ageInYears })}
            message={t('interview.introduction')}
          />
          {questions.map(({ key, ...answers }) => (
            <InterviewQuestion key={key} childId={child.id} questionKey={key} {...answers} />
          ))}
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
