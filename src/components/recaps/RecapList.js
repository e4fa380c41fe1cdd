import { MIN_RECAP_MEMORY_COUNT } from '@minnebo/domain/recaps/recap.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { useRecapCount, useRecaps } from '../../hooks/recaps/useRecaps.js';
import { usePullToRefresh } from '../../hooks/sync/useSync.js';
import { openPremiumSheet } from '../../store/premiumSheet.js';
import { openComposer } from '../../utils/navigation.js';
import ChipGroup from '../common/controls/ChipGroup.js';
import CardList from '../common/lists/CardList.js';
import Screen from '../common/screens/Screen.js';
import MessageView from '../common/status/MessageView.js';
import Notice from '../common/status/Notice.js';
import QueryView from '../common/status/QueryView.js';
import RecapCard from './RecapCard.js';

const FILTERS = ['all', 'week', 'month', 'year'];

export default function RecapList({ child }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const [filter, setFilter] = useState('all');
  const recapsQuery = useRecaps({ childId: child.id, period: filter === 'all' ? null : filter });
  const recapCount = useRecapCount(child.id);
  const refreshProps = usePullToRefresh();
  const recaps = recapsQuery.isSuccess ? recapsQuery.data : [];
  const needsPremium = child.canManage && child.plan !== 'premium';
  const premiumAction = {
    label: t('recaps.seePremium'),
    onPress: () => openPremiumSheet('recaps'),
  };

  function renderEmptyView() {
    const addAction = {
      label: t('collections.addMemory'),
      onPress: () => openComposer({ childId: child.id }),
    };
    const messageKey = child.canManage ? `recaps.empty.${filter}` : 'recaps.empty.family';
    return (
      <MessageView
        icon="sparkles-outline"
        title={t('recaps.emptyTitle')}
        message={t(needsPremium ? 'recaps.empty.free' : messageKey, {
          minimum: MIN_RECAP_MEMORY_COUNT,
        })}
        action={needsPremium ? premiumAction : child.canManage && addAction}
      />
    );
  }

  const header = (
    <>
      {recapCount > 0 && (
        <ChipGroup
          isScrollable={!hasLargeText}
          label={t('recaps.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`recaps.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      {needsPremium && recaps.length > 0 && (
        <Notice message={t('recaps.lapsed')} action={premiumAction} />
      )}
    </>
  );

  return (
    <Screen title={t('recaps.title')}>
      <CardList
        items={recaps}
        renderCard={(recap) => <RecapCard child={child} recap={recap} />}
        header={header}
        footer={
          <QueryView query={recapsQuery}>
            {() => recaps.length === 0 && renderEmptyView()}
          </QueryView>
        }
        bottomInset={insets.bottom}
        onEndReached={recapsQuery.loadNextPage}
        {...refreshProps}
      />
    </Screen>
  );
}
