import { useTranslation } from 'react-i18next';
import { useSetting, useUpdateSettings } from '../../hooks/settings/useSettings.js';
import ListSection from '../common/lists/ListSection.js';
import SwitchRow from '../common/lists/SwitchRow.js';

export default function MobileDataSection() {
  const { t } = useTranslation();
  const allowsMeteredTransfers = useSetting('allowsMeteredTransfers');
  const settingsMutation = useUpdateSettings();

  return (
    <ListSection title={t('metered.section')}>
      <SwitchRow
        icon="wifi-outline"
        title={t('metered.waitForWifi')}
        subtitle={t('metered.waitForWifiHint')}
        value={!allowsMeteredTransfers}
        onChange={(shouldWait) => settingsMutation.mutate({ allowsMeteredTransfers: !shouldWait })}
      />
    </ListSection>
  );
}
