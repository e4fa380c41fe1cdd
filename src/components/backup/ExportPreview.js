import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount.js';
import { formatSize } from '../../utils/formatSize.js';
import RowContent from '../common/lists/RowContent.js';
import Notice from '../common/status/Notice.js';
import ContentsCard from './ContentsCard.js';
import MissingMediaCard from './MissingMediaCard.js';

/** `onDownload` is null while another download or an export runs. */
export default function ExportPreview({ preview, onDownload }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { childNames, estimatedBytes, downloadBytes, parts, incompleteRecords } = preview;
  if (childNames.length === 0) return <Notice message={t('export.empty')} />;

  return (
    <>
      {preview.isPartlyPulled && (
        <Notice
          icon="cloud-download-outline"
          color="warning"
          message={t('errors.pull_incomplete')}
        />
      )}
      <MissingMediaCard
        records={incompleteRecords}
        message={t('export.missingMedia')}
        action={account && onDownload && { label: t('export.download'), onPress: onDownload }}
      />
      {preview.omittedRecapTitles.map((title, index) => (
        <Notice key={index} color="warning" message={t('recaps.omittedFromExport', { title })} />
      ))}
      {preview.omittedYearbookTitles.map((title, index) => (
        <Notice key={index} color="warning" message={t('yearbook.omittedFromExport', { title })} />
      ))}
      <ContentsCard title={t('export.contents')} contents={preview}>
        <RowContent
          icon="document-outline"
          title={t('export.size', { size: formatSize(t, estimatedBytes) })}
          subtitle={t(parts.length > 1 ? 'export.partsHint' : 'export.sizeHint')}
        />
        {downloadBytes > 0 && (
          <RowContent
            icon="cloud-download-outline"
            title={t('export.downloadSize', { size: formatSize(t, downloadBytes) })}
            subtitle={t('export.downloadHint')}
          />
        )}
      </ContentsCard>
    </>
  );
}
