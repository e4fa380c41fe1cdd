import { useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { updateTimelineQuery, useTimelineQueryStore } from '../../store/timelineQuery.js';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/Button.js';
import SearchBox from './SearchBox.js';

export default function SearchBar() {
  const { t } = useTranslation();
  const { searchText } = useTimelineQueryStore();
  useFocusEffect(addBackButtonListener);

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

/** Android's back button closes the search. Without a listener, it would leave the app. */
function addBackButtonListener() {
  if (Platform.OS !== 'android') return;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    closeSearch();
    return true;
  });
  return () => subscription.remove();
}

const styles = StyleSheet.create({ cancel: { paddingHorizontal: SPACING.xs } });
