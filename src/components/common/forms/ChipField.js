import ChipGroup from '../controls/ChipGroup.js';
import Field from './Field.js';

/** A `ChipGroup` under its visible `label`. `children` follow the chips. */
export default function ChipField({ label, hint, children, ...chipProps }) {
  return (
    <Field label={label} hint={hint}>
      <ChipGroup label={label} {...chipProps} />
      {children}
    </Field>
  );
}
