import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServiceContext } from '../../hooks/common/useServiceContext.js';
import { formatQuote } from '../../utils/formatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import OriginalFile from '../media/OriginalFile.js';

/** A photo is shown from its thumbnail, so that a slideshow waits for no download. */
export default function RecapSlide({ slide: { text, isQuote, item }, heading, isPaused }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServiceContext();
  const caption = (
    <View style={styles.caption}>
      <AppText variant="overline" color="highlight" align="center" maxSize="compact">
        {heading}
      </AppText>
      {text !== '' && (
        <AppText variant="heading" color="onStrong" maxSize="barTitle" align="center">
          {isQuote ? formatQuote(t, text) : text}
        </AppText>
      )}
    </View>
  );

  if (!item) return <ScrollView contentContainerStyle={styles.textPage}>{caption}</ScrollView>;
  return (
    <>
      <View style={styles.media}>
        {item.type === 'video' ? (
          <OriginalFile item={item}>
            {(source) => (
              <VideoPlayer
                {...source}
                label={t('memory.kinds.video')}
                isPaused={isPaused}
                style={styles.media}
              />
            )}
          </OriginalFile>
        ) : (
          <MediaThumbnail item={item} contentFit="contain" style={styles.media} />
        )}
      </View>
      {caption}
    </>
  );
}

const styles = StyleSheet.create({
  textPage: { flexGrow: 1, justifyContent: 'center' },
  media: { flex: 1, justifyContent: 'center', backgroundColor: 'transparent' },
  caption: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
});
