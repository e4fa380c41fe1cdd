import { FlashList } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/useSync.js';
import { useTimeline } from '../../hooks/useTimeline.js';
import { useTimelineQuery } from '../../hooks/useTimelineQuery.js';
import { groupByKey } from '../../utils/collections.js';
import { FLOATING_BUTTON_INSET, SPACING } from '../../utils/theme.js';
import QueryView from '../common/QueryView.js';
import MemoryCard from '../memory/MemoryCard.js';
import EmptyTimeline from './EmptyTimeline.js';
import MonthHeading from './MonthHeading.js';
import TimelineListHeader from './TimelineListHeader.js';

export default function TimelineList({ child }) {
  const query = useTimelineQuery(child);
  const pagesQuery = useTimeline(query);
  const refreshProps = usePullToRefresh();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const { data, hasNextPage, fetchNextPage } = pagesQuery;
  const rows = useMemo(() => listRows(data?.pages ?? []), [data]);
  const renderRow = useCallback(
    ({ item }) => (
      <View style={styles.row}>
        {item.kind === 'month' ? (
          <MonthHeading date={item.date} />
        ) : (
          <MemoryCard memory={item} birthDate={child.birthDate} />
        )}
      </View>
    ),
    [child.birthDate],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      // Anchoring the first visible card would leave a newly saved memory above the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<TimelineListHeader child={child} />}
      ListFooterComponent={
        <QueryView query={pagesQuery}>
          {() =>
            rows.length === 0 &&
            !pagesQuery.isPlaceholderData && <EmptyTimeline child={child} query={query} />
          }
        </QueryView>
      }
      {...refreshProps}
    />
  );
}

/** Returns the memories with a heading row before each month. */
function listRows(pages) {
  const memories = pages.flatMap((page) => page.memories);
  const memoriesByMonth = groupByKey(memories, (memory) => memory.date.slice(0, 7));
  return [...memoriesByMonth].flatMap(([month, monthMemories]) => [
    { id: month, kind: 'month', date: `${month}-01` },
    ...monthMemories,
  ]);
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_INSET },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
