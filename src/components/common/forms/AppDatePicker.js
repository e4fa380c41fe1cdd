import { useTranslation } from 'react-i18next';
import { useJournal } from '../../../hooks/common/useJournal.js';
import { useActiveColorScheme, usePalette } from '../../../hooks/common/usePalette.js';

/** The `DatePicker` adapter in the app's language and theme: inline on iOS, a dialog on Android. */
export default function AppDatePicker(props) {
  const { i18n } = useTranslation();
  const { DatePicker } = useJournal();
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
