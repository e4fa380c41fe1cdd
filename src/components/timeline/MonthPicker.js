import { addMonths } from '@minnebo/domain/calendarDate.js';
import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useTimelineMonths } from '../../hooks/timeline/useTimeline.js';
import { groupByKey } from '../../utils/collections.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import QueryView from '../common/status/QueryView.js';

const CELL_PADDING = 3;

/** The years and months that have matches of `query`, opened at the year of `initialDate`. */
export default function MonthPicker({ query, initialDate, onSelect }) {
  const { t } = useTranslation();
  const monthsQuery = useTimelineMonths(query);
  const [selectedYear, setSelectedYear] = useState(getYear(initialDate));
  const hasLargeText = useHasLargeText();

  function renderYears(months) {
    const monthsByYear = groupByKey(months, ({ start }) => getYear(start));
    return [...monthsByYear].map(([year, yearMonths]) => (
      <CountCell
        key={year}
        role="radio"
        aria-checked={year === selectedYear}
        title={year}
        memoryCount={sumBy(yearMonths, (month) => month.memoryCount)}
        columnCount={Math.min(monthsByYear.size, hasLargeText ? 3 : 5)}
        isHighlighted={year === selectedYear}
        onPress={() => setSelectedYear(year)}
      />
    ));
  }

  function renderMonths(months) {
    return listMonthStarts(selectedYear).map((date) => (
      <CountCell
        key={date}
        title={t('browsing.monthName', { date })}
        memoryCount={months.find(({ start }) => start === date)?.memoryCount ?? 0}
        columnCount={hasLargeText ? 2 : 3}
        onPress={() => onSelect(date)}
      />
    ));
  }

  return (
    <QueryView query={monthsQuery}>
      {(months) => (
        <>
          <View role="radiogroup" aria-label={t('browsing.years')} style={styles.grid}>
            {renderYears(months)}
          </View>
          <View style={styles.grid}>{renderMonths(months)}</View>
        </>
      )}
    </QueryView>
  );
}

function CountCell({ title, memoryCount, columnCount, isHighlighted = false, ...pressableProps }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const titleColor = isHighlighted ? 'background' : 'text';

  return (
    <View style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
      <AppPressable
        label={`${title}, ${t('format.memories', { count: memoryCount })}`}
        disabled={memoryCount === 0}
        style={[styles.button, { backgroundColor: palette[isHighlighted ? 'text' : 'surface'] }]}
        {...pressableProps}
      >
        <AppText variant="small" weight="semiBold" color={titleColor} maxSize="control">
          {title}
        </AppText>
        <AppText variant="caption" color={isHighlighted ? 'background' : 'textMuted'}>
          {memoryCount || '–'}
        </AppText>
      </AppPressable>
    </View>
  );
}

function getYear(date) {
  return date.slice(0, 4);
}

function listMonthStarts(year) {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01-01`, index));
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  button: { alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: CORNER_RADII.input },
});
