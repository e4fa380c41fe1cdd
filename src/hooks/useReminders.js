import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { rebuildReminderSchedule, updateReminderSchedule } from '../services/reminders/schedule.js';
import { getReminderStatus, updateReminderSettings } from '../services/reminders/settings.js';
import { updateSettings } from '../services/settings.js';
import { resetTimelineQuery } from '../store/timelineQuery.js';
import { runInBackground } from '../utils/errors.js';
import { useChildrenQuery } from './children/useChildren.js';
import { useCommitEffect } from './common/useCommitEffect.js';
import { useForegroundEffect } from './common/useForegroundEffect.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceContext } from './common/useServiceContext.js';
import { useServiceMutation } from './common/useServiceMutation.js';
import { useStartupTask } from './common/useStartupTask.js';
import { useIsAppLocked } from './useAppLock.js';

const SCHEDULE_TRIGGERS = {
  tables: ['children', 'letters'],
  settingKeys: ['language', 'reminders'],
};

/** Loads again on foreground, because the permission can change in the system settings. */
export function useReminderStatus() {
  const statusQuery = useLocalQuery(['reminderStatus'], getReminderStatus, {
    tables: ['settings'],
  });
  useForegroundEffect(() => statusQuery.refetch());
  return statusQuery;
}

export function useUpdateReminderSettings() {
  return useServiceMutation(updateReminderSettings);
}

export function useReminderSchedule() {
  const context = useServiceContext();
  const updateSchedule = () => runInBackground(context, updateReminderSchedule);
  useStartupTask(rebuildReminderSchedule);
  useForegroundEffect(updateSchedule);
  useCommitEffect(SCHEDULE_TRIGGERS, updateSchedule);
}

/** A tap waits for the app lock, because its screen can mark news as seen or decrypt a letter. */
export function useNotificationTaps() {
  const context = useServiceContext();
  const isAppLocked = useIsAppLocked();
  const childrenQuery = useChildrenQuery();

  const openTappedScreen = useEffectEvent(async () => {
    const { path, childId } = context.notifications.consumeTap() ?? {};
    if (childId) {
      await updateSettings(context, { selectedChildId: childId });
      resetTimelineQuery();
      // The screen must not mount with the child that was selected before.
      await childrenQuery.refetch();
    }
    if (path) router.navigate(path);
  });

  useEffect(() => {
    if (isAppLocked) return;
    const handleTap = () => runInBackground(context, () => openTappedScreen());
    handleTap();
    return context.notifications.addTapListener(handleTap);
  }, [context, isAppLocked]);
}
