import { useTranslation } from 'react-i18next';
import MissingMediaCard from '../src/components/backup/MissingMediaCard.js';
import FooterBar from '../src/components/common/screens/FooterBar.js';
import ScrollScreen from '../src/components/common/screens/ScrollScreen.js';
import ProgressPanel from '../src/components/common/status/ProgressPanel.js';
import QueryView from '../src/components/common/status/QueryView.js';
import AccountUsageSection from '../src/components/storage/AccountUsageSection.js';
import DeviceUsageSection from '../src/components/storage/DeviceUsageSection.js';
import EvictionSection from '../src/components/storage/EvictionSection.js';
import MobileDataSection from '../src/components/storage/MobileDataSection.js';
import { useAccount } from '../src/hooks/account/useAccount.js';
import { useDeviceStorage, useRecordsWithLostFiles } from '../src/hooks/storage/useStorage.js';

export default function StorageRoute() {
  const { t } = useTranslation();
  const account = useAccount();
  const recordsWithLostFiles = useRecordsWithLostFiles();
  const { usageQuery, evictionMutation, downloadMutation, freeUpMutation, keepMutation } =
    useDeviceStorage();
  const isBusy = evictionMutation.isPending || downloadMutation.isPending;

  const footer = isBusy && (
    <FooterBar>
      {evictionMutation.isPending && (
        <ProgressPanel label={t('storage.freeing')} mutation={evictionMutation} />
      )}
      {downloadMutation.isPending && (
        <ProgressPanel label={t('missingFiles.downloading')} mutation={downloadMutation} />
      )}
    </FooterBar>
  );

  return (
    <ScrollScreen title={t('storage.title')} footer={footer}>
      <MissingMediaCard records={recordsWithLostFiles} message={t('storage.lost')} />
      <QueryView query={usageQuery}>
        {(usage) => (
          <>
            <DeviceUsageSection usage={usage} />
            {account && (
              <AccountUsageSection
                serverOnlyBytes={usage.serverOnlyBytes}
                disabled={isBusy}
                onDownload={downloadMutation.mutate}
              />
            )}
            <EvictionSection
              evictableBytes={usage.evictableBytes}
              disabled={isBusy}
              onKeepChange={keepMutation.mutate}
              onFreeUp={freeUpMutation.mutate}
            />
            <MobileDataSection />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
