import { useRef } from 'react';
import ChipGroup from '../controls/ChipGroup.js';
import RadioField from '../forms/RadioField.js';
import BottomSheet from '../overlays/BottomSheet.js';
import ListRow from './ListRow.js';

// More options are shown as chips, because as rows the selected one can be off screen.
const MAX_ROW_COUNT = 7;

/** A row that shows the chosen one of `options`, each `{ value, label }`, and opens them in a sheet. */
export default function SelectRow({ icon, title, options, value, onChange }) {
  const sheetRef = useRef(null);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(newValue) {
    onChange(newValue);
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
        {options.length > MAX_ROW_COUNT ? (
          <ChipGroup label={title} options={options} value={value} onChange={selectValue} />
        ) : (
          <RadioField
            options={options.map((option) => ({ value: option.value, title: option.label }))}
            value={value}
            onChange={selectValue}
          />
        )}
      </BottomSheet>
    </>
  );
}
