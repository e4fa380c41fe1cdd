import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelectedIds } from '../../hooks/selection/useSelection.js';
import { updateTimelineQuery, useTimelineQueryStore } from '../../store/timelineQuery.js';
import { SPACING } from '../../utils/theme.js';
import ChildSwitcher from '../children/ChildSwitcher.js';
import IconButton from '../common/controls/IconButton.js';
import NewsPill from '../news/NewsPill.js';
import SelectionTitle from '../selection/SelectionTitle.js';
import SearchBar from './SearchBar.js';
import YearFilter from './YearFilter.js';

/** The part of the Timeline that does not scroll. */
export default function TimelineHeader({ child }) {
  const isSearchOpen = useTimelineQueryStore((query) => query.searchText !== null);
  const selectedIds = useSelectedIds();

  function renderRow() {
    if (selectedIds) return <SelectionTitle selectedCount={selectedIds.size} />;
    return isSearchOpen ? <SearchBar /> : <ChildRow child={child} />;
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>{renderRow()}</View>
      <YearFilter child={child} />
      {!isSearchOpen && <NewsPill childId={child.id} />}
    </View>
  );
}

function ChildRow({ child }) {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.switcher}>
        <ChildSwitcher child={child} />
      </View>
      {child.canAddMemory && (
        <IconButton
          icon="images-outline"
          label={t('timeline.importPhotos')}
          onPress={() => router.navigate('/photo-import')}
        />
      )}
      {child.accessStatus === 'active' && (
        <IconButton
          icon="search-outline"
          label={t('timeline.search')}
          onPress={() => updateTimelineQuery({ searchText: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  switcher: { flex: 1, flexDirection: 'row' },
});
