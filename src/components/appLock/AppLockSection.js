import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSetting } from '../../hooks/settings/useSettings.js';
import { useSetAppLockEnabled } from '../../hooks/useAppLock.js';
import ListSection from '../common/lists/ListSection.js';
import SwitchRow from '../common/lists/SwitchRow.js';

export default function AppLockSection() {
  const { t } = useTranslation();
  const isEnabled = useSetting('isAppLockEnabled');
  const lockMutation = useSetAppLockEnabled();

  return (
    <ListSection title={t('appLock.section')}>
      <SwitchRow
        icon="lock-closed-outline"
        title={t('appLock.title')}
        subtitle={t('appLock.hint', { context: Platform.OS })}
        value={Boolean(isEnabled)}
        onChange={(shouldEnable) => lockMutation.mutate(shouldEnable)}
      />
    </ListSection>
  );
}
