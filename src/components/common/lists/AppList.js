import { FlatList } from 'react-native';

// Screens of rows that stay mounted. The default of 21 would hold dozens of decoded photos.
const WINDOW_SIZE = 7;

/**
 * A virtualized list of items with a `key` or an `id`. It is not FlashList, which throws "index out
 * of bounds" when its data shrinks, as it does on every search and filter.
 */
export default function AppList({ ListComponent = FlatList, ...props }) {
  // On Android, clipping takes the focus from a text input in a row.
  return <ListComponent windowSize={WINDOW_SIZE} removeClippedSubviews={false} {...props} />;
}
