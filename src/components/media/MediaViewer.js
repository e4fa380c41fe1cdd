import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServiceContext } from '../../hooks/common/useServiceContext.js';
import { CONTROL_SIZES, SPACING } from '../../utils/theme.js';
import { getAspectRatio } from './aspectRatio.js';
import FullScreenModal from './FullScreenModal.js';
import MediaPager from './MediaPager.js';
import MediaThumbnail from './MediaThumbnail.js';
import OriginalFile from './OriginalFile.js';
import PageIndicator from './PageIndicator.js';
import { useVisibleItem } from './useVisibleItem.js';
import ZoomablePhoto from './ZoomablePhoto.js';

const NEAR_PAGE_COUNT = 5;

/**
 * Only the visible page loads its full-size file, so one video plays at a time. `renderStatus` and
 * `renderCaption` are optional and receive the visible item.
 */
export default function MediaViewer({
  items,
  initialIndex,
  renderStatus,
  renderCaption,
  onClose,
  onNearStart,
  onNearEnd,
}) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServiceContext();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { pageIndex, pagerKey, setPageIndex } = useVisibleItem(items, initialIndex);
  const [captionHeight, setCaptionHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  // Keeps the player's own controls clear of the Close button, the caption and the home bar.
  const videoMargins = {
    marginTop: insets.top + CONTROL_SIZES.minimum + SPACING.xl,
    marginBottom: insets.bottom + captionHeight,
  };

  // A FlatList suppresses onEndReached while its initial scroll is pending.
  const reportNearEdges = useEffectEvent(() => {
    if (items.length - pageIndex <= NEAR_PAGE_COUNT) onNearEnd?.();
    if (pageIndex < NEAR_PAGE_COUNT) onNearStart?.();
  });
  useEffect(() => reportNearEdges(), [pageIndex, items.length]);

  function renderOriginal(item, source) {
    return item.type === 'video' ? (
      <VideoPlayer
        {...source}
        label={t('memory.kinds.video')}
        style={[styles.video, videoMargins]}
      />
    ) : (
      <ZoomablePhoto
        uri={source.uri}
        label={t('memory.kinds.photo')}
        aspectRatio={getAspectRatio(item)}
        isZoomed={isZoomed}
        onZoomChange={setIsZoomed}
      />
    );
  }

  function renderPage(item, index) {
    const isVisible = index === pageIndex;
    const isCovered = isVisible && (isZoomed || item.type === 'video');
    return (
      <View style={styles.page}>
        {!isCovered && (
          <MediaThumbnail
            item={item}
            contentFit="contain"
            style={[StyleSheet.absoluteFill, styles.thumbnail]}
          />
        )}
        {isVisible && (
          <OriginalFile item={item} errorStyle={styles.error}>
            {(source) => renderOriginal(item, source)}
          </OriginalFile>
        )}
      </View>
    );
  }

  return (
    <FullScreenModal
      status={
        renderStatus?.(items[pageIndex]) ?? (
          <PageIndicator pageIndex={pageIndex} pageCount={items.length} />
        )
      }
      onClose={onClose}
    >
      <MediaPager
        key={pagerKey}
        items={items}
        height={height}
        initialIndex={pageIndex}
        isScrollEnabled={!isZoomed}
        renderPage={renderPage}
        onIndexChange={setPageIndex}
      />
      {renderCaption && !isZoomed && (
        <View
          style={[styles.caption, { bottom: insets.bottom }]}
          onLayout={(event) => setCaptionHeight(event.nativeEvent.layout.height)}
        >
          {renderCaption(items[pageIndex])}
        </View>
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { backgroundColor: 'transparent' },
  video: { flex: 1 },
  error: { margin: SPACING.lg },
  caption: { position: 'absolute', right: 0, left: 0 },
});
