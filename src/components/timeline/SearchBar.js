import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackButton } from '../../hooks/common/useBackButton.js';
import { updateTimelineQuery, useTimelineQueryStore } from '../../store/timelineQuery.js';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/controls/Button.js';
import SearchBox from './SearchBox.js';

export default function SearchBar() {
  const { t } = useTranslation();
  const { searchText } = useTimelineQueryStore();
  useBackButton(closeSearch);

  return (
    <>
      <SearchBox
        value={searchText}
        onChange={(text) => updateTimelineQuery({ searchText: text })}
      />
      <Button
        variant="text"
        label={t('common.cancel')}
        style={styles.cancel}
        onPress={closeSearch}
      />
    </>
  );
}

function closeSearch() {
  updateTimelineQuery({ searchText: null });
}

const styles = StyleSheet.create({ cancel: { paddingHorizontal: SPACING.xs } });
