import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useJournal } from '../../hooks/useJournal.js';
import { CONTROL_SIZES, SPACING } from '../../utils/theme.js';
import { getAspectRatio } from './aspectRatio.js';
import FullScreenModal from './FullScreenModal.js';
import MediaPager from './MediaPager.js';
import MediaThumbnail from './MediaThumbnail.js';
import OriginalFile from './OriginalFile.js';
import PageIndicator from './PageIndicator.js';
import ZoomablePhoto from './ZoomablePhoto.js';

/** Only the visible page loads its full-size file, so one video plays at a time. */
export default function MediaViewer({ items, initialIndex, onClose }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useJournal();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  // Keeps the player's own controls clear of the Close button and the home bar.
  const videoMargins = {
    marginTop: insets.top + CONTROL_SIZES.minimum + SPACING.xl,
    marginBottom: insets.bottom,
  };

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
          <OriginalFile item={item}>{(source) => renderOriginal(item, source)}</OriginalFile>
        )}
      </View>
    );
  }

  return (
    <FullScreenModal
      status={<PageIndicator pageIndex={pageIndex} pageCount={items.length} />}
      onClose={onClose}
    >
      <MediaPager
        items={items}
        height={height}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        renderPage={renderPage}
        onIndexChange={setPageIndex}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { backgroundColor: 'transparent' },
  video: { flex: 1 },
});
