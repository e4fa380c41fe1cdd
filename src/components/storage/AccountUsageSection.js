import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountUsage } from '../../hooks/storage/useStorage.js';
import { getErrorMessage } from '../../utils/errors.js';
import { formatQuotaUsage, formatSize } from '../../utils/formatSize.js';
import { SPACING } from '../../utils/theme.js';
import Icon from '../common/Icon.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';
import ProgressBar from '../common/status/ProgressBar.js';

export default function AccountUsageSection({ serverOnlyBytes, disabled, onDownload }) {
  const { t } = useTranslation();

  return (
    <ListSection title={t('storage.account')}>
      <QuotaRow />
      {serverOnlyBytes > 0 && (
        <ListRow
          icon="cloud-download-outline"
          title={t('storage.download')}
          subtitle={t('storage.downloadHint', { size: formatSize(t, serverOnlyBytes) })}
          disabled={disabled}
          onPress={onDownload}
        />
      )}
    </ListSection>
  );
}

function QuotaRow() {
  const { t } = useTranslation();
  const { data: usage, error, refetch } = useAccountUsage();
  if (error) {
    return (
      <ListRow
        icon="cloud-offline-outline"
        color="warning"
        title={t('common.retry')}
        subtitle={getErrorMessage(t, error)}
        trailing={<Icon name="refresh-outline" color="textMuted" />}
        onPress={refetch}
      />
    );
  }
  if (!usage) return <RowContent icon="cloud-outline" title={t('storage.accountLoading')} />;

  const label = formatQuotaUsage(t, usage);
  return (
    <>
      <RowContent icon="cloud-outline" title={label} />
      <View style={styles.bar}>
        <ProgressBar label={label} progress={usage.usedBytes / usage.quotaBytes} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
