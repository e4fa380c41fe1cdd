import { getAgeInMonths } from '@minnebo/domain/age.js';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnThisDayMemories } from '../../hooks/useOnThisDay.js';
import { useToday } from '../../hooks/useToday.js';
import { openPremiumSheet } from '../../store/premiumSheet.js';
import { groupByKey } from '../../utils/collections.js';
import { navigateBack } from '../../utils/navigation.js';
import MessageView from '../common/MessageView.js';
import QueryView from '../common/QueryView.js';
import MemoryList from '../timeline/MemoryList.js';
import { formatElapsedTime } from './elapsedTime.js';

export default function OnThisDayList({ child }) {
  const { t } = useTranslation();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const memoriesQuery = useOnThisDayMemories(child, today);

  if (child.plan !== 'premium') {
    return (
      <MessageView
        icon="time-outline"
        title={t('onThisDay.lockedTitle')}
        message={t(child.canManage ? 'onThisDay.explanation' : 'errors.owner_premium_required')}
        action={
          child.canManage && {
            label: t('onThisDay.seePremium'),
            onPress: () => openPremiumSheet('onThisDay'),
          }
        }
      />
    );
  }
  if (memoriesQuery.data?.length === 0) {
    return (
      <MessageView
        icon="time-outline"
        title={t('onThisDay.emptyTitle')}
        message={t('onThisDay.explanation')}
        action={{ label: t('common.goToTimeline'), onPress: navigateBack }}
      />
    );
  }
  return (
    <QueryView query={memoriesQuery}>
      {(memories) => (
        <MemoryList
          sections={listSections(t, memories, today)}
          birthDate={child.birthDate}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      )}
    </QueryView>
  );
}

function listSections(t, memories, today) {
  const memoriesByMonthCount = groupByKey(memories, ({ date }) => getAgeInMonths(date, today));
  return [...memoriesByMonthCount.values()].map((sectionMemories) => ({
    title: formatElapsedTime(t, sectionMemories[0].date, today),
    memories: sectionMemories,
  }));
}
