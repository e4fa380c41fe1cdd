import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';

/** A virtualized column of cards inside the page gutter. Each of `items` has an `id`. */
export default function CardList({ items, renderCard, header, footer, bottomInset, ...listProps }) {
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => <View style={styles.row}>{renderCard(item)}</View>}
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
      ListFooterComponent={footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
