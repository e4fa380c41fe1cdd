import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ExportNextPart from '../src/components/backup/ExportNextPart.js';
import ExportOptions, { DEFAULT_EXPORT_OPTIONS } from '../src/components/backup/ExportOptions.js';
import ExportPreview from '../src/components/backup/ExportPreview.js';
import ExportResult from '../src/components/backup/ExportResult.js';
import Button from '../src/components/common/controls/Button.js';
import FooterBar from '../src/components/common/screens/FooterBar.js';
import ScrollScreen from '../src/components/common/screens/ScrollScreen.js';
import ProgressPanel from '../src/components/common/status/ProgressPanel.js';
import QueryView from '../src/components/common/status/QueryView.js';
import {
  useDiscardUnfinishedExport,
  useExport,
  useLastSavedPart,
} from '../src/hooks/backup/useBackupExport.js';
import { listIds } from '../src/utils/collections.js';

export default function ExportRoute() {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams();
  const [selection, setSelection] = useState(DEFAULT_EXPORT_OPTIONS.json);
  const options = { ...selection, childId };
  const {
    archive,
    previewQuery,
    downloadMutation,
    exportMutation,
    nextPartMutation,
    shareMutation,
  } = useExport(options);
  const lastSavedPart = useLastSavedPart(childId);
  const discardMutation = useDiscardUnfinishedExport();
  const { childNames = [], incompleteRecords = [] } = previewQuery.data ?? {};
  const isBusy = exportMutation.isPending || downloadMutation.isPending;

  if (nextPartMutation.isPending || nextPartMutation.isError) {
    return <ExportNextPart savedArchive={nextPartMutation.variables} mutation={nextPartMutation} />;
  }
  if (archive) {
    return (
      <ExportResult
        archive={archive}
        onShare={() => shareMutation.mutate(archive)}
        onContinue={() => nextPartMutation.mutate(archive)}
      />
    );
  }
  if (lastSavedPart) {
    return (
      <ExportNextPart
        savedArchive={lastSavedPart}
        mutation={nextPartMutation}
        onRestart={() => discardMutation.mutate()}
      />
    );
  }

  function startExport() {
    exportMutation.mutate({ ...options, acceptedRecordIds: listIds(incompleteRecords) });
  }

  const footer = (
    <FooterBar>
      {downloadMutation.isPending && (
        <ProgressPanel label={t('export.downloading')} mutation={downloadMutation} />
      )}
      {exportMutation.isPending && (
        <ProgressPanel label={t('export.running')} mutation={exportMutation} />
      )}
      {!isBusy && (
        <Button
          label={t(incompleteRecords.length > 0 ? 'export.submitIncomplete' : 'export.submit')}
          disabled={childNames.length === 0}
          onPress={startExport}
        />
      )}
    </FooterBar>
  );

  return (
    <ScrollScreen title={t('export.title')} footer={footer}>
      {!isBusy && <ExportOptions options={selection} onChange={setSelection} />}
      <QueryView query={previewQuery}>
        {(preview) => (
          <ExportPreview
            preview={preview}
            onDownload={isBusy ? null : () => downloadMutation.mutate(incompleteRecords)}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
