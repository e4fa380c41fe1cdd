import { useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useScrollToMemory } from '../../hooks/useScrollToMemory.js';
import { usePullToRefresh } from '../../hooks/useSync.js';
import { useTimeline } from '../../hooks/useTimeline.js';
import { useTimelineQuery } from '../../hooks/useTimelineQuery.js';
import { clearTargetMemory } from '../../store/timelineQuery.js';
import { groupByKey } from '../../utils/collections.js';
import { FLOATING_BUTTON_INSET } from '../../utils/theme.js';
import QueryView from '../common/QueryView.js';
import MemoryList from '../memory/MemoryList.js';
import { listSectionRows } from '../memory/sectionRows.js';
import EmptyTimeline from './EmptyTimeline.js';
import TimelineListHeader from './TimelineListHeader.js';

export default function TimelineList({ child }) {
  const { t } = useTranslation();
  const query = useTimelineQuery(child);
  const pagesQuery = useTimeline(query);
  const refreshProps = usePullToRefresh();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const { data, isPlaceholderData, hasNextPage, fetchNextPage } = pagesQuery;
  const sections = useMemo(() => listMonthSections(t, data?.pages ?? []), [t, data]);
  // Placeholder data is the previous query's result, so it does not prove that this one is empty.
  const isEmpty = sections.length === 0 && !isPlaceholderData;
  const scrollProps = useScrollToMemory(listRef, {
    childId: child.id,
    pages: isPlaceholderData ? undefined : data?.pages,
    findRowIndex: (memoryId) => listSectionRows(sections).findIndex(({ id }) => id === memoryId),
  });

  function handleDragStart() {
    Keyboard.dismiss();
    clearTargetMemory();
  }

  return (
    <MemoryList
      // Android replaces the scroll view when onRefresh is added or removed. A list that stayed
      // mounted would keep rendering the rows of its old offset, and look blank.
      key={refreshProps.onRefresh ? 'synced' : 'local'}
      ref={listRef}
      sections={sections}
      birthDate={child.birthDate}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={handleDragStart}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<TimelineListHeader child={child} />}
      ListFooterComponent={
        <QueryView query={pagesQuery}>
          {() => isEmpty && <EmptyTimeline child={child} query={query} />}
        </QueryView>
      }
      {...scrollProps}
      {...refreshProps}
    />
  );
}

function listMonthSections(t, pages) {
  const memoriesByMonth = groupByKey(
    pages.flatMap((page) => page.memories),
    (memory) => memory.date.slice(0, 7),
  );
  return [...memoriesByMonth.values()].map((memories) => ({
    title: t('format.month', { date: memories[0].date }),
    memories,
  }));
}

const styles = StyleSheet.create({ content: { paddingBottom: FLOATING_BUTTON_INSET } });
