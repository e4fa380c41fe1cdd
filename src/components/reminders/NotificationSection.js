import { useTranslation } from 'react-i18next';
import { useUpdateReminderSettings } from '../../hooks/useReminders.js';
import ListSection from '../common/lists/ListSection.js';
import SwitchRow from '../common/lists/SwitchRow.js';
import Notice from '../common/status/Notice.js';
import WeeklyTimeRows from './WeeklyTimeRows.js';

export default function NotificationSection({ settings, isBlocked, isOwner }) {
  const { t } = useTranslation();
  const { mutate: updateSettings } = useUpdateReminderSettings();

  const getSwitchProps = (type) => ({
    title: t(`reminders.${type}.name`),
    subtitle: t(`reminders.${type}.hint`),
    value: settings[type],
    onChange: (isEnabled) => updateSettings({ [type]: isEnabled }),
  });

  return (
    <>
      {isBlocked && (
        <Notice
          icon="notifications-off-outline"
          color="warning"
          message={t('reminders.blocked')}
          // Saving an enabled type asks for the permission, which a new phone has not been asked for.
          action={{ label: t('reminders.allow'), onPress: () => updateSettings(settings) }}
        />
      )}
      <ListSection title={t('reminders.notifications')}>
        {isOwner && (
          <>
            <SwitchRow icon="notifications-outline" {...getSwitchProps('question')} />
            {settings.question && <WeeklyTimeRows settings={settings} onChange={updateSettings} />}
            <SwitchRow icon="mail-outline" {...getSwitchProps('letter')} />
          </>
        )}
        <SwitchRow icon="people-outline" {...getSwitchProps('news')} />
      </ListSection>
    </>
  );
}
