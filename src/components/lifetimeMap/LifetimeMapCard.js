import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useLifetimeMap } from '../../hooks/useLifetimeMap.js';
import { CORNER_RADII } from '../../utils/theme.js';
import GradientCard from '../common/cards/GradientCard.js';
import MediaThumbnail from '../media/MediaThumbnail.js';

const MAX_COVER_COUNT = 3;
const COVER_SIZE = 52;
const COVER_OVERLAP = 9;

export default function LifetimeMapCard({ child }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const { years = [], memoryCount = 0 } = useLifetimeMap(child.id).data ?? {};
  const coverYears = years.filter((year) => year.cover).slice(-MAX_COVER_COUNT);

  const covers = coverYears.map(({ ageInYears, cover }, index) => (
    <MediaThumbnail
      key={ageInYears}
      item={cover}
      hasPlayBadge={false}
      style={[
        styles.cover,
        index % 2 === 1 && styles.indentedCover,
        { borderColor: palette.onStrong },
      ]}
    />
  ));

  return (
    <GradientCard
      icon="map-outline"
      accessory={covers.length > 0 && !hasLargeText && <View>{covers}</View>}
      overline={t('lifetimeMap.title')}
      title={t('lifetimeMap.childhood', { name: child.name })}
      subtitle={t('lifetimeMap.cardSubtitle', { count: memoryCount })}
      onPress={() => router.navigate('/lifetime-map')}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    marginVertical: -COVER_OVERLAP,
    borderWidth: 2,
    borderRadius: CORNER_RADII.pill,
  },
  indentedCover: { marginLeft: 30 },
});
