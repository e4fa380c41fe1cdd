import { useTranslation } from 'react-i18next';
import AppText from '../src/components/common/AppText.js';
import ListSection from '../src/components/common/lists/ListSection.js';
import SwitchRow from '../src/components/common/lists/SwitchRow.js';
import ScrollScreen from '../src/components/common/screens/ScrollScreen.js';
import QueryView from '../src/components/common/status/QueryView.js';
import NotificationSection from '../src/components/reminders/NotificationSection.js';
import { useChildren } from '../src/hooks/children/useChildren.js';
import { useSetting, useUpdateSettings } from '../src/hooks/settings/useSettings.js';
import { useReminderStatus } from '../src/hooks/useReminders.js';

export default function RemindersRoute() {
  const { t } = useTranslation();
  const isOwner = useChildren().some((child) => child.canManage);
  const areQuestionsHidden = useSetting('areQuestionsHidden');
  const settingsMutation = useUpdateSettings();
  const remindersQuery = useReminderStatus();

  return (
    <ScrollScreen title={t('reminders.title')}>
      {isOwner && (
        <ListSection>
          <SwitchRow
            icon="chatbubble-ellipses-outline"
            title={t('reminders.timelineQuestions')}
            subtitle={t('reminders.timelineQuestionsHint')}
            value={!areQuestionsHidden}
            onChange={(isEnabled) => settingsMutation.mutate({ areQuestionsHidden: !isEnabled })}
          />
        </ListSection>
      )}
      <QueryView query={remindersQuery}>
        {(status) => <NotificationSection {...status} isOwner={isOwner} />}
      </QueryView>
      <AppText variant="small" color="textMuted" align="center">
        {t('reminders.privacyNote')}
      </AppText>
    </ScrollScreen>
  );
}
