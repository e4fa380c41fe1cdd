import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount.js';
import Notice from '../common/Notice.js';
import RowContent from '../common/RowContent.js';
import ContentsCard from './ContentsCard.js';
import MissingMediaCard from './MissingMediaCard.js';

/** `onDownload` is null while another download or an export runs. */
export default function ExportPreview({ preview, onDownload }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { childNames, estimatedBytes, incompleteRecords } = preview;
  if (childNames.length === 0) return <Notice message={t('export.empty')} />;

  return (
    <>
      <MissingMediaCard
        records={incompleteRecords}
        message={t('export.missingMedia')}
        action={account && onDownload && { label: t('export.download'), onPress: onDownload }}
      />
      <ContentsCard title={t('export.contents')} contents={preview}>
        <RowContent
          icon="document-outline"
          title={formatSize(t, estimatedBytes)}
          subtitle={t('export.sizeHint')}
        />
      </ContentsCard>
    </>
  );
}

function formatSize(t, bytes) {
  const megabytes = Math.ceil(bytes / 1e6);
  return megabytes < 1000
    ? t('export.megabytes', { size: megabytes })
    : t('export.gigabytes', { size: Math.ceil(megabytes / 100) / 10 });
}
