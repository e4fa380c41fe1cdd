import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import MemoryCard from '../memory/MemoryCard.js';

/** Cards under headings. A section is `{ title, memories }` with a unique title. Takes `FlashList` props. */
export default function MemoryList({ sections, birthDate, ...listProps }) {
  const rows = useMemo(
    () =>
      sections.flatMap(({ title, memories }) => [
        { id: title, kind: 'heading', title },
        ...memories,
      ]),
    [sections],
  );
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

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      // Anchoring the first visible card would leave a newly saved memory above the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  heading: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.xs },
});
