import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppList from '../common/lists/AppList.js';
import MemoryCard from './MemoryCard.js';

/** Cards under headings. A section is `{ title, memories }` with a unique title. Takes `FlatList` props. */
export default function MemoryList({ sections, birthDate, ...listProps }) {
  const rows = useMemo(() => listSectionRows(sections), [sections]);
  const renderRow = useCallback(
    ({ item }) => (
      <View style={styles.row}>
        {item.kind === 'heading' ? (
          <AppText role="heading" variant="heading" style={styles.heading}>
            {item.title}
          </AppText>
        ) : (
          <MemoryCard memory={item} birthDate={birthDate} />
        )}
      </View>
    ),
    [birthDate],
  );

  return <AppList data={rows} renderItem={renderRow} {...listProps} />;
}

function listSectionRows(sections) {
  return sections.flatMap(({ title, memories }) => [
    { id: title, kind: 'heading', title },
    ...memories,
  ]);
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  heading: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.xs },
});
