import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTROL_SIZES, SPACING } from '../../utils/theme.js';
import AppPressable from '../common/controls/AppPressable.js';
import { getFrameAspectRatio } from './aspectRatio.js';
import MediaPager from './MediaPager.js';
import MediaThumbnail from './MediaThumbnail.js';
import PageIndicator from './PageIndicator.js';
import ShareMediaButton from './ShareMediaButton.js';
import TimelineViewer from './TimelineViewer.js';

/** The photos and videos at the top of Memory Detail. A tap opens the full-screen viewer. */
export default function MediaGallery({ child, memory, items }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [openItem, setOpenItem] = useState(null);
  // An edit can remove the item at scrolledIndex.
  const pageIndex = items[scrolledIndex] ? scrolledIndex : 0;

  function renderPage(item, index) {
    return (
      <AppPressable
        label={t('media.open', { context: item.type, number: index + 1, total: items.length })}
        onPress={() => setOpenItem(item)}
        style={styles.page}
      >
        <MediaThumbnail item={item} style={styles.page} />
      </AppPressable>
    );
  }

  return (
    <View>
      <MediaPager
        items={items}
        height={width / getFrameAspectRatio(items[0])}
        renderPage={renderPage}
        onIndexChange={setScrolledIndex}
      />
      <PageIndicator pageIndex={pageIndex} pageCount={items.length} style={styles.indicator} />
      <View style={styles.shareButton}>
        <ShareMediaButton memory={memory} item={items[pageIndex]} />
      </View>
      {openItem && (
        <TimelineViewer
          child={child}
          memory={memory}
          item={openItem}
          onClose={() => setOpenItem(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  indicator: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
  // Beside the menu button of Memory Detail.
  shareButton: { position: 'absolute', top: SPACING.md, right: SPACING.xl + CONTROL_SIZES.minimum },
});
