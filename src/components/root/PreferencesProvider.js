import { useEffect } from 'react';
import { useChildrenQuery } from '../../hooks/children/useChildren.js';
import { ColorSchemeContext } from '../../hooks/common/usePalette.js';
import { useLocale, useSetting } from '../../hooks/settings/useSettings.js';
import { i18n } from '../../i18n/index.js';
import FailureScreen from './FailureScreen.js';

/** Applies the language and the theme, and renders `children` once the selected child is known. */
export default function PreferencesProvider({ children }) {
  const locale = useLocale();
  const colorScheme = useSetting('colorScheme');
  const childrenQuery = useChildrenQuery();

  useEffect(() => {
    if (locale && locale !== i18n.language) i18n.changeLanguage(locale);
  }, [locale]);

  if (childrenQuery.isLoadingError) {
    return (
      <FailureScreen
        titleKey="common.startupFailed"
        error={childrenQuery.error}
        onRetry={childrenQuery.refetch}
      />
    );
  }
  if (colorScheme === undefined || childrenQuery.isPending) return null;
  return <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
}
