import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import AppList from './AppList.js';

/** A virtualized column of cards inside the page gutter. Each of `items` has an `id`. */
export default function CardList({ items, renderCard, header, footer, bottomInset, ...listProps }) {
  return (
    <AppList
      data={items}
      renderItem={({ item }) => <View style={styles.row}>{renderCard(item)}</View>}
      contentContainerStyle={[styles.fullHeight, { paddingBottom: bottomInset }]}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.fullHeight}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
  row: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
