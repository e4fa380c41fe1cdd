import { getAgeInMonths } from '@minnebo/domain/age.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../../hooks/common/useToday.js';
import { useOnThisDayMemories } from '../../hooks/useOnThisDay.js';
import { openPremiumSheet } from '../../store/premiumSheet.js';
import { groupByKey } from '../../utils/collections.js';
import Screen from '../common/screens/Screen.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';
import QueryView from '../common/status/QueryView.js';
import MemoryList from '../memories/MemoryList.js';
import { formatElapsedTime } from './formatElapsedTime.js';

export default function OnThisDayScreen({ child }) {
  const { t } = useTranslation();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const memoriesQuery = useOnThisDayMemories(child, today);

  if (child.plan !== 'premium' || memoriesQuery.data?.length === 0) {
    return (
      <ScrollScreen title={t('onThisDay.title')}>
        <MessageView icon="time-outline" {...getMessageProps(t, child)} />
      </ScrollScreen>
    );
  }
  return (
    <Screen title={t('onThisDay.title')}>
      <QueryView query={memoriesQuery}>
        {(memories) => (
          <MemoryList
            sections={listSections(t, memories, today)}
            birthDate={child.birthDate}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function getMessageProps(t, { plan, canManage }) {
  if (plan === 'premium') {
    return {
      title: t('onThisDay.emptyTitle'),
      message: t('onThisDay.explanation'),
      action: { label: t('common.goToTimeline'), onPress: () => router.dismissTo('/') },
    };
  }
  return {
    title: t('onThisDay.lockedTitle'),
    message: t(canManage ? 'onThisDay.explanation' : 'errors.owner_premium_required'),
    action: canManage && {
      label: t('onThisDay.seePremium'),
      onPress: () => openPremiumSheet('onThisDay'),
    },
  };
}

function listSections(t, memories, today) {
  const memoriesByMonthCount = groupByKey(memories, ({ date }) => getAgeInMonths(date, today));
  return [...memoriesByMonthCount.values()].map((sectionMemories) => ({
    title: formatElapsedTime(t, sectionMemories[0].date, today),
    memories: sectionMemories,
  }));
}
