import { useEffect } from 'react';
import { useChildrenQuery } from '../../hooks/useChildren.js';
import { ColorSchemeContext } from '../../hooks/usePalette.js';
import { useLanguage, useSetting } from '../../hooks/useSettings.js';
import { i18n } from '../../i18n/index.js';
import FailureScreen from './FailureScreen.js';

/** Applies the language and the theme, and renders `children` once the selected child is known. */
export default function PreferencesProvider({ children }) {
  const language = useLanguage();
  const colorScheme = useSetting('colorScheme');
  const childrenQuery = useChildrenQuery();

  useEffect(() => {
    if (language && language !== i18n.language) i18n.changeLanguage(language);
  }, [language]);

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
