import { splitDate } from '@minnebo/domain/calendarDate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import { getCircleStyle, MAP_WIDTH, MAX_FONT_SCALE } from './geometry.js';
import TrackCanvas from './TrackCanvas.js';
import { getYearIcon } from './yearIcons.js';

const BADGE_RADIUS = 20;

/** A year that has not begun. It has no memories to open, so it is not a button. */
export default function FutureYear({ year, arc, scale }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const badgeStyle = getCircleStyle({ x: arc.centerX, y: arc.radiusY }, BADGE_RADIUS, scale);
  const labelInset = (MAP_WIDTH / 2 + Math.abs(arc.centerX) + arc.radiusX) * scale + SPACING.md;
  const textProps = { color: 'textMuted', maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View
      accessible
      role="img"
      aria-label={t('lifetimeMap.futureYear', { age: year.ageInYears, date: year.start })}
      style={[
        styles.year,
        { height: arc.height * scale },
        arc.direction > 0
          ? { paddingLeft: labelInset }
          : { paddingRight: labelInset, alignItems: 'flex-end' },
      ]}
    >
      <TrackCanvas year={year} arc={arc} scale={scale} />
      <View style={[badgeStyle, { backgroundColor: palette.surface }]}>
        <Icon name={getYearIcon(year.ageInYears)} size={20 * scale} color="outline" />
      </View>
      <AppText {...textProps} variant="small" weight="semiBold">
        {t('lifetimeMap.age', { count: year.ageInYears })}
      </AppText>
      <AppText {...textProps} variant="caption">
        {splitDate(year.start).year}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ year: { justifyContent: 'center' } });
