import { useRef } from 'react';
import IconButton from '../controls/IconButton.js';
import ListRow from '../lists/ListRow.js';
import ListSection from '../lists/ListSection.js';
import BottomSheet from './BottomSheet.js';

/** An `IconButton` that opens a sheet of `items`, each the props of a `ListRow`. */
export default function MenuButton({ title, items, ...buttonProps }) {
  const sheetRef = useRef(null);

  async function selectItem({ onPress }) {
    await sheetRef.current.closeSheet();
    onPress();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={title}
        onPress={() => sheetRef.current.openSheet()}
        {...buttonProps}
      />
      <BottomSheet ref={sheetRef} title={title}>
        <ListSection>
          {items.map((item) => (
            <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
          ))}
        </ListSection>
      </BottomSheet>
    </>
  );
}
