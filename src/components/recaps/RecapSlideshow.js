import { useKeepAwake } from 'expo-keep-awake';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useRecapSlides } from '../../hooks/recaps/useRecaps.js';
import { useSlideshow } from '../../hooks/recaps/useSlideshow.js';
import { formatRecapTitle } from '../../utils/recapFormatters.js';
import { CONTROL_SIZES, SPACING } from '../../utils/theme.js';
import IconButton from '../common/controls/IconButton.js';
import FullScreenModal from '../media/FullScreenModal.js';
import PageIndicator from '../media/PageIndicator.js';
import RecapSlide from './RecapSlide.js';

export default function RecapSlideshow({ child, recap, onClose }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // The story's first paragraph is the only slide until the query resolves.
  const slides = useRecapSlides(recap.id).data ?? [{ text: recap.story.split('\n\n')[0] }];
  const { index, isLastSlide, isPaused, setIndex, setIsPaused } = useSlideshow(slides);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const slide = slides[index];
  const marginTop = insets.top + CONTROL_SIZES.minimum + SPACING.xl;

  function restartSlideshow() {
    setIndex(0);
    setIsPaused(false);
  }

  const playbackAction = isLastSlide
    ? { icon: 'refresh', label: t('recaps.slideshow.restart'), onPress: restartSlideshow }
    : {
        icon: isPaused ? 'play' : 'pause',
        label: t(isPaused ? 'recaps.slideshow.resume' : 'recaps.slideshow.pause'),
        onPress: () => setIsPaused(!isPaused),
      };

  return (
    <FullScreenModal
      status={<PageIndicator pageIndex={index} pageCount={slides.length} />}
      onClose={onClose}
    >
      {!slide.item && (
        <LinearGradient
          colors={[palette.gradientEnd, palette.gradientStart]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Animated.View key={index} entering={FadeIn} style={[styles.slide, { marginTop }]}>
        <RecapSlide
          slide={slide}
          isPaused={isPaused}
          heading={
            slide.date ? t('format.date', { date: slide.date }) : formatRecapTitle(t, child, recap)
          }
        />
      </Animated.View>
      <View style={[styles.controls, { marginBottom: insets.bottom }]}>
        <IconButton
          icon="chevron-back"
          variant="overlay"
          size="regular"
          label={t('recaps.slideshow.previous')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <IconButton variant="accent" size="floating" {...playbackAction} />
        <IconButton
          icon="chevron-forward"
          variant="overlay"
          size="regular"
          label={t('recaps.slideshow.next')}
          disabled={isLastSlide}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
});
