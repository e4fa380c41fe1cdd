import { FlatList, useWindowDimensions, View } from 'react-native';
import { getMediaKey } from './mediaKey.js';

/** Pages horizontally through `items` at the window's width. `height` is in points. */
export default function MediaPager({
  items,
  height,
  initialIndex = 0,
  isScrollEnabled = true,
  renderPage,
  onIndexChange,
}) {
  const { width } = useWindowDimensions();

  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={isScrollEnabled}
      data={items}
      keyExtractor={getMediaKey}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(data, index) => ({ length: width, offset: width * index, index })}
      onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
      scrollEventThrottle={100}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPage(item, index)}</View>
      )}
    />
  );
}
