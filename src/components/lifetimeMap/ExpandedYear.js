import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../hooks/common/usePalette.js';
import { formatYearRange } from '../../utils/formatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';
import {
  COVER_RADIUS,
  getArcPoint,
  getTodayPosition,
  MAP_WIDTH,
  MAX_FONT_SCALE,
} from './geometry.js';
import MonthDots from './MonthDots.js';
import TodayMarker from './TodayMarker.js';
import TrackCanvas from './TrackCanvas.js';
import YearCover from './YearCover.js';

/** The current year or one with memories: a button, with its label on the open side of the arc. */
export default function ExpandedYear({ year, arc, scale, maxMonthCount, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const isCurrent = year.status === 'current';
  const title = t('lifetimeMap.age', { count: year.ageInYears });
  const periodText = isCurrent ? t('lifetimeMap.today') : formatYearRange(year);
  const countText = t('lifetimeMap.memories', { count: year.memoryCount });
  const milestoneText =
    year.milestoneCount > 0 && t('lifetimeMap.milestones', { count: year.milestoneCount });
  const labelInset = (MAP_WIDTH / 2 - Math.abs(arc.centerX) + COVER_RADIUS) * scale;
  const isLabelOnLeft = arc.direction > 0;
  const textProps = {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    align: isLabelOnLeft ? 'right' : 'left',
  };

  return (
    <AppPressable
      label={[title, periodText, countText, milestoneText].filter(Boolean).join(', ')}
      accessibilityHint={t('lifetimeMap.openYearHint')}
      style={{ height: arc.height * scale }}
      onPress={onPress}
    >
      <YearCover year={year} arc={arc} scale={scale} />
      <TrackCanvas year={year} arc={arc} scale={scale}>
        <MonthDots months={year.months} arc={arc} maxMonthCount={maxMonthCount} />
      </TrackCanvas>
      {isCurrent && <TodayMarker point={getArcPoint(arc, getTodayPosition(year))} scale={scale} />}
      <View
        style={[
          styles.label,
          isLabelOnLeft
            ? { marginRight: labelInset, alignItems: 'flex-end' }
            : { marginLeft: labelInset },
        ]}
      >
        <View style={styles.line}>
          {isCurrent && <View style={[styles.todayDot, { backgroundColor: palette.text }]} />}
          <AppText {...textProps} variant="overline" color={isCurrent ? 'text' : 'accent'}>
            {periodText}
          </AppText>
        </View>
        <AppText {...textProps} variant="heading" weight="bold">
          {title}
        </AppText>
        <View style={styles.line}>
          <AppText {...textProps} variant="small" color="textMuted" style={styles.count}>
            {countText}
          </AppText>
          {!hasLargeText && <Icon name="chevron-forward" size={12} color="textMuted" />}
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  count: { flexShrink: 1 },
  todayDot: { width: 10, height: 10, borderRadius: CORNER_RADII.pill },
});
