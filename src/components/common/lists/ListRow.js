import AppPressable from '../controls/AppPressable.js';
import Icon from '../Icon.js';
import RowContent from './RowContent.js';

/** A pressable row. Takes the props of `RowContent`; `trailing` replaces the chevron. */
export default function ListRow({ trailing, disabled, onPress, ...content }) {
  const label = [content.title, content.subtitle].filter(Boolean).join(', ');

  return (
    <AppPressable label={label} disabled={disabled} onPress={() => onPress()}>
      <RowContent {...content}>
        {trailing ?? <Icon name="chevron-forward" size={18} color="textMuted" />}
      </RowContent>
    </AppPressable>
  );
}
