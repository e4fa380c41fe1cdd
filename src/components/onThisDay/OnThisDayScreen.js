import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../../hooks/common/useToday.js';
import { useOnThisDayMemories } from '../../hooks/useOnThisDay.js';
import { openPremiumSheet } from '../../store/premiumSheet.js';
import { groupByKey } from '../../utils/collections.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import CardList from '../common/lists/CardList.js';
import Screen from '../common/screens/Screen.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';
import QueryView from '../common/status/QueryView.js';
import MemoryCard from '../memories/MemoryCard.js';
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
  function renderRow(row) {
    if (row.kind !== 'heading') return <MemoryCard memory={row} birthDate={child.birthDate} />;
    return (
      <AppText role="heading" variant="heading" style={styles.heading}>
        {row.title}
      </AppText>
    );
  }

  return (
    <Screen title={t('onThisDay.title')}>
      <QueryView query={memoriesQuery}>
        {(memories) => (
          <CardList
            items={listRows(t, memories, today)}
            renderCard={renderRow}
            bottomInset={insets.bottom}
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

function listRows(t, memories, today) {
  const memoriesByTitle = groupByKey(memories, ({ date }) => formatElapsedTime(t, date, today));
  return [...memoriesByTitle].flatMap(([title, sectionMemories]) => [
    { id: title, kind: 'heading', title },
    ...sectionMemories,
  ]);
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.xs },
});
