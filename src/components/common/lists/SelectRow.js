import { useRef } from 'react';
import RadioRow from '../forms/RadioRow.js';
import BottomSheet from '../overlays/BottomSheet.js';
import ListRow from './ListRow.js';
import ListSection from './ListSection.js';

/** A row that shows the chosen one of `options`, each `{ value, label }`, and opens them in a sheet. */
export default function SelectRow({ icon, title, options, value, onChange }) {
  const sheetRef = useRef(null);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option) {
    onChange(option.value);
    sheetRef.current.closeSheet();
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={selectedOption?.label}
        onPress={() => sheetRef.current.openSheet()}
      />
      <BottomSheet ref={sheetRef} title={title}>
        <ListSection>
          {options.map((option) => (
            <RadioRow
              key={option.label}
              title={option.label}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListSection>
      </BottomSheet>
    </>
  );
}
