import { splitDate } from '@minnebo/domain/calendarDate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { getTint, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';
import { getCircleStyle, MAP_WIDTH, MAX_FONT_SCALE } from './geometry.js';
import TrackCanvas from './TrackCanvas.js';
import { getYearIcon } from './yearIcons.js';

const BADGE_RADIUS = 20;

/** A past or future year without memories. Only a past one is a button. */
export default function CompactYear({ year, arc, scale, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const badgeStyle = getCircleStyle({ x: arc.centerX, y: arc.radiusY }, BADGE_RADIUS, scale);
  const labelInset = (MAP_WIDTH / 2 + Math.abs(arc.centerX) + arc.radiusX) * scale + SPACING.md;
  const textProps = { color: 'textMuted', maxFontSizeMultiplier: MAX_FONT_SCALE };
  const isFuture = year.status === 'future';
  const title = t('lifetimeMap.age', { count: year.ageInYears });
  const style = [
    styles.year,
    { height: arc.height * scale },
    arc.direction > 0
      ? { paddingLeft: labelInset }
      : { paddingRight: labelInset, alignItems: 'flex-end' },
  ];

  const content = (
    <>
      <TrackCanvas year={year} arc={arc} scale={scale} />
      <View
        style={[
          badgeStyle,
          { backgroundColor: isFuture ? palette.surface : getTint(palette.accent) },
        ]}
      >
        <Icon
          name={getYearIcon(year.ageInYears)}
          size={20 * scale}
          color={isFuture ? 'outline' : 'accent'}
        />
      </View>
      <AppText {...textProps} variant="small" weight="semiBold">
        {title}
      </AppText>
      <AppText {...textProps} variant="caption">
        {splitDate(year.start).year}
      </AppText>
    </>
  );

  if (isFuture) {
    const label = t('lifetimeMap.futureYear', { age: year.ageInYears, date: year.start });
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      label={`${title}, ${t('lifetimeMap.memories', { count: 0 })}`}
      accessibilityHint={t('lifetimeMap.openYearHint')}
      style={style}
      onPress={onPress}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({ year: { justifyContent: 'center' } });
