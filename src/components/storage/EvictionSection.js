import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/settings/useSettings.js';
import { formatSize } from '../../utils/formatSize.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';
import SwitchRow from '../common/lists/SwitchRow.js';

export default function EvictionSection({ evictableBytes, disabled, onKeepChange, onFreeUp }) {
  const { t } = useTranslation();
  const isSyncEnabled = useSetting('isSyncEnabled');
  const evictsOriginals = useSetting('evictsOriginals');
  const freeUpRow = { icon: 'sparkles-outline', title: t('storage.freeUp') };

  return (
    <ListSection title={t('storage.saveSpace')}>
      {isSyncEnabled && (
        <SwitchRow
          icon="download-outline"
          title={t('storage.keepOriginals')}
          subtitle={t(evictsOriginals ? 'storage.notKeptHint' : 'storage.keptHint')}
          value={!evictsOriginals}
          disabled={disabled}
          onChange={onKeepChange}
        />
      )}
      {evictableBytes > 0 ? (
        <ListRow
          {...freeUpRow}
          subtitle={t('storage.freeUpHint', { size: formatSize(t, evictableBytes) })}
          disabled={disabled}
          onPress={onFreeUp}
        />
      ) : (
        <RowContent
          {...freeUpRow}
          subtitle={t(isSyncEnabled ? 'storage.nothingToFree' : 'storage.syncRequired')}
        />
      )}
    </ListSection>
  );
}
