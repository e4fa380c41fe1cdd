import AppPressable from '../controls/AppPressable.js';
import Icon from '../Icon.js';
import RowContent from '../lists/RowContent.js';

/** One option of a single choice. Takes the props of `RowContent`. */
export default function RadioRow({ isSelected, onPress, ...content }) {
  return (
    <AppPressable
      role="radio"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <RowContent {...content}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'outline'}
        />
      </RowContent>
    </AppPressable>
  );
}
