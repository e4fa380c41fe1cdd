import { router } from 'expo-router';
import AppPressable from '../controls/AppPressable.js';
import Icon from '../Icon.js';
import RowContent from './RowContent.js';

/** Opens `href` or calls `onPress`. Takes the props of `RowContent`; `trailing` replaces the chevron. */
export default function ListRow({ trailing, disabled, href, onPress, ...content }) {
  const label = [content.title, content.subtitle].filter(Boolean).join(', ');
  const handlePress = () => (href ? router.navigate(href) : onPress());

  return (
    <AppPressable label={label} disabled={disabled} onPress={handlePress}>
      <RowContent {...content}>
        {trailing ?? <Icon name="chevron-forward" size={18} color="textMuted" />}
      </RowContent>
    </AppPressable>
  );
}
