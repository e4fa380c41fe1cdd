import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { resetTimelineQuery, updateTimelineQuery } from '../../store/timelineQuery.js';
import FooterBar from '../common/screens/FooterBar.js';
import CompactYear from './CompactYear.js';
import ExpandedYear from './ExpandedYear.js';
import { createArc, listScrollOffsets, MAP_WIDTH } from './geometry.js';
import MapHeader from './MapHeader.js';
import TrackEnd from './TrackEnd.js';
import TrackStart from './TrackStart.js';
import YearSlider from './YearSlider.js';

const MAX_WIDTH = 480;
// While the current year's index is below this count, the map opens at scroll offset 0.
const UNSCROLLED_YEAR_COUNT = 3;

export default function LifetimeMap({ child, map }) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOpenedRef = useRef(false);
  const scrollRef = useAnimatedRef();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const { years } = map;
  const width = Math.min(windowWidth, MAX_WIDTH);
  const arcs = years.map((year, index) => createArc(year, { index, fontScale }));
  const yearOffsets = listScrollOffsets(arcs, Math.max(1, contentHeight - viewportHeight));
  const currentIndex = years.findIndex(({ status }) => status === 'current');
  const initialOffset = currentIndex < UNSCROLLED_YEAR_COUNT ? 0 : yearOffsets[currentIndex];
  const isMeasured = viewportHeight > 0 && contentHeight > 0;
  const maxMonthCount = Math.max(
    ...years.flatMap(({ months }) => months.map((month) => month.memoryCount)),
  );

  useEffect(() => {
    if (!isMeasured || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    scrollRef.current.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset, isMeasured, scrollRef]);

  function renderYear(year, index) {
    const Segment = arcs[index].isCompact ? CompactYear : ExpandedYear;
    return (
      <Segment
        key={year.ageInYears}
        year={year}
        arc={arcs[index]}
        scale={width / MAP_WIDTH}
        maxMonthCount={maxMonthCount}
        onPress={() => openYearInTimeline(year.ageInYears)}
      />
    );
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        onScroll={handleScroll}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(contentWidth, height) => setContentHeight(height)}
      >
        <View style={[styles.content, { width }]}>
          <MapHeader child={child} map={map} />
          <TrackStart child={child} />
          {years.map(renderYear)}
          <TrackEnd child={child} />
        </View>
      </Animated.ScrollView>
      <FooterBar>
        <YearSlider
          years={years}
          yearOffsets={yearOffsets}
          scrollRef={scrollRef}
          scrollOffset={scrollOffset}
        />
      </FooterBar>
    </>
  );
}

function openYearInTimeline(ageInYears) {
  // An earlier filter or search would hide memories that the map counted.
  resetTimelineQuery();
  updateTimelineQuery({ ageInYears });
  router.dismissTo('/');
}

const styles = StyleSheet.create({ content: { alignSelf: 'center' } });
