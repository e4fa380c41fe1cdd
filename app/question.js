import { useTranslation } from 'react-i18next';
import ScrollScreen from '../src/components/common/screens/ScrollScreen.js';
import MessageView from '../src/components/common/status/MessageView.js';
import QuestionCard from '../src/components/questions/QuestionCard.js';
import { useChildren } from '../src/hooks/children/useChildren.js';

/** Opened by the weekly notification, which names no child. */
export default function QuestionRoute() {
  const { t } = useTranslation();
  const children = useChildren().filter((child) => child.canManage);

  return (
    <ScrollScreen title={t('questions.weeklyTitle')}>
      {children.map((child) => (
        <QuestionCard key={child.id} child={child} />
      ))}
      {children.length === 0 && (
        <MessageView
          icon="chatbubble-ellipses-outline"
          title={t('questions.emptyTitle')}
          message={t('questions.emptyMessage')}
        />
      )}
    </ScrollScreen>
  );
}
