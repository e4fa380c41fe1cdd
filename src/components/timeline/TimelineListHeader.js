import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updateTimelineQuery, useTimelineQueryStore } from '../../store/timelineQuery.js';
import { SPACING } from '../../utils/theme.js';
import ChipGroup from '../common/controls/ChipGroup.js';
import TopCard from './TopCard.js';

const FILTERS = ['all', 'photos', 'quotes', 'voice', 'milestones', 'favorites'];

export default function TimelineListHeader({ child, isAtNewest }) {
  const { t } = useTranslation();
  const query = useTimelineQueryStore();
  // query.filter is ignored: hiding the prompt would move the chips while the user taps them.
  const hasPrompts = query.searchText === null && query.ageInYears === null && isAtNewest;

  return (
    <View style={styles.header}>
      <TopCard child={child} hasPrompts={hasPrompts} />
      <ChipGroup
        isScrollable
        label={t('timeline.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`timeline.filters.${value}`) }))}
        value={query.filter}
        onChange={(filter) => updateTimelineQuery({ filter })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
