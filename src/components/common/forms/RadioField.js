import { View } from 'react-native';
import ListSection from '../lists/ListSection.js';
import Field from './Field.js';
import RadioRow from './RadioRow.js';

/** A single choice among `options`, each a `value` with the props of `RowContent`. */
export default function RadioField({ label, hint, error, options, value, onChange }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label}>
        <ListSection>
          {options.map(({ value: optionValue, ...content }) => (
            <RadioRow
              key={optionValue}
              isSelected={optionValue === value}
              onPress={() => onChange(optionValue)}
              {...content}
            />
          ))}
        </ListSection>
      </View>
    </Field>
  );
}
