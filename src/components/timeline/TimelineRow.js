import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import { getMediaKey } from '../media/mediaKey.js';
import MemoryCard from '../memories/MemoryCard.js';
import GridTile from './GridTile.js';
import MonthHeading from './MonthHeading.js';

/** A row of `listTimelineRows`. */
export default function TimelineRow({ row, child, query, onPressMonth, onPressTile }) {
  const isSelectable = child.canAddMemory;

  if (row.kind === 'heading') {
    return (
      <MonthHeading
        monthStart={row.monthStart}
        query={query}
        isSelectable={isSelectable}
        onPress={onPressMonth}
      />
    );
  }
  if (row.kind === 'tiles') {
    return (
      <View style={styles.tiles}>
        {row.tiles.map((tile) => (
          <GridTile
            key={getMediaKey(tile.item)}
            {...tile}
            isSelectable={isSelectable}
            onPress={onPressTile}
          />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <MemoryCard memory={row} birthDate={child.birthDate} isSelectable={isSelectable} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row' },
  card: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
