import { useTranslation } from 'react-i18next';
import { useActiveColorScheme, usePalette } from '../../../hooks/common/usePalette.js';
import { useServiceContext } from '../../../hooks/common/useServiceContext.js';

/** The `DatePicker` adapter in the app's language and theme: inline on iOS, a dialog on Android. */
export default function AppDatePicker(props) {
  const { i18n } = useTranslation();
  const { DatePicker } = useServiceContext();
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();

  return (
    <DatePicker
      language={i18n.language}
      colorScheme={colorScheme}
      accentColor={palette.accent}
      {...props}
    />
  );
}
