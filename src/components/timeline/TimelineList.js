import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServiceContext } from '../../hooks/common/useServiceContext.js';
import { usePullToRefresh } from '../../hooks/sync/useSync.js';
import { useScrollToMemory } from '../../hooks/timeline/useScrollToMemory.js';
import { useTimeline } from '../../hooks/timeline/useTimeline.js';
import { useTimelineQuery } from '../../hooks/timeline/useTimelineQuery.js';
import {
  clearTargetMemory,
  jumpToNewest,
  useTimelineQueryStore,
} from '../../store/timelineQuery.js';
import { FLOATING_BUTTON_INSET } from '../../utils/theme.js';
import AppList from '../common/lists/AppList.js';
import QueryView from '../common/status/QueryView.js';
import TimelineViewer from '../media/TimelineViewer.js';
import EmptyTimeline from './EmptyTimeline.js';
import MonthPickerSheet from './MonthPickerSheet.js';
import MonthPill from './MonthPill.js';
import TimelineListHeader from './TimelineListHeader.js';
import TimelineRow from './TimelineRow.js';
import { getUnlabelledDate, listTimelineRows } from './timelineRows.js';

// Row 0 is a month heading and newer pages insert rows below it, so the scroll anchor is row 1.
const ANCHOR_POSITION = { minIndexForVisible: 1 };
const PREFETCH_SCREEN_COUNT = 2;

export default function TimelineList({ child }) {
  const { AnchoredList } = useServiceContext();
  const query = useTimelineQuery(child);
  const anchor = useTimelineQueryStore((state) => state.anchor);
  const { pagesQuery, loadNewerPage, loadOlderPage } = useTimeline(query, anchor);
  const refreshProps = usePullToRefresh();
  const [openTile, setOpenTile] = useState(null);
  const [unlabelledDate, setUnlabelledDate] = useState(null);
  const monthPickerRef = useRef(null);
  const listRef = useRef(null);
  useTabPressScroll(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const { data, isPlaceholderData, hasPreviousPage } = pagesQuery;
  // A search shows cards, which have the text that matched.
  const isGrid = query.filter === 'photos' && query.searchText === '';
  const rows = useMemo(() => listTimelineRows(data?.pages ?? [], { isGrid }), [data, isGrid]);
  // Placeholder data is the previous query's result, so it does not prove that this one is empty.
  const isEmpty = rows.length === 0 && !isPlaceholderData && !hasPreviousPage;
  const isAtNewest = !anchor || (data !== undefined && !hasPreviousPage);
  const scrollProps = useScrollToMemory(listRef, {
    childId: child.id,
    pages: isPlaceholderData ? undefined : data?.pages,
    findRowIndex: (memoryId) => rows.findIndex(({ id }) => id === memoryId),
  });

  const trackVisibleRows = useCallback(({ viewableItems }) => {
    setUnlabelledDate(getUnlabelledDate(viewableItems.map(({ item }) => item)));
  }, []);
  const openMonthPicker = useCallback((date) => monthPickerRef.current.openSheet(date), []);
  const renderRow = useCallback(
    ({ item }) => (
      <TimelineRow
        row={item}
        child={child}
        query={query}
        onPressMonth={openMonthPicker}
        onPressTile={setOpenTile}
      />
    ),
    [child, query, openMonthPicker],
  );

  return (
    <View style={styles.container}>
      <AppList
        // Android replaces the scroll view when onRefresh is added or removed. A list that stayed
        // mounted would keep rendering the rows of its old offset, and look blank.
        key={`${refreshProps.onRefresh ? 'synced' : 'local'}/${anchor?.jumpCount}`}
        ref={listRef}
        ListComponent={AnchoredList}
        data={rows}
        renderItem={renderRow}
        maintainVisibleContentPosition={anchor && rows.length > 0 ? ANCHOR_POSITION : undefined}
        onStartReached={loadNewerPage}
        onStartReachedThreshold={PREFETCH_SCREEN_COUNT}
        onEndReached={loadOlderPage}
        onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
        onViewableItemsChanged={trackVisibleRows}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={handleDragStart}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<TimelineListHeader child={child} isAtNewest={isAtNewest} />}
        ListFooterComponent={
          <QueryView query={pagesQuery}>
            {() => isEmpty && <EmptyTimeline child={child} query={query} />}
          </QueryView>
        }
        {...scrollProps}
        {...refreshProps}
      />
      {unlabelledDate && rows.length > 0 && (
        <MonthPill date={unlabelledDate} onPress={openMonthPicker} />
      )}
      <MonthPickerSheet ref={monthPickerRef} query={query} />
      {openTile && <TimelineViewer child={child} {...openTile} onClose={() => setOpenTile(null)} />}
    </View>
  );
}

/** A press on the active tab returns to the newest memory, also after a jump. */
function useTabPressScroll(listRef) {
  const scrollerRef = useRef({
    scrollToTop() {
      listRef.current.scrollToOffset({ offset: 0 });
      jumpToNewest();
    },
  });
  useScrollToTop(scrollerRef);
}

function handleDragStart() {
  Keyboard.dismiss();
  clearTargetMemory();
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: FLOATING_BUTTON_INSET },
});
