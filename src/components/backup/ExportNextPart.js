import { useTranslation } from 'react-i18next';
import Button from '../common/controls/Button.js';
import FooterBar from '../common/screens/FooterBar.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';
import ProgressPanel from '../common/status/ProgressPanel.js';

/** The part after `savedArchive`, until `mutation` has made it. `onRestart` is optional. */
export default function ExportNextPart({ savedArchive, mutation, onRestart }) {
  const { t } = useTranslation();
  const { partNumber, partCount } = savedArchive;

  const footer = (
    <FooterBar>
      {onRestart && <Button variant="secondary" label={t('export.restart')} onPress={onRestart} />}
      {mutation.isPending ? (
        <ProgressPanel label={t('export.running')} mutation={mutation} />
      ) : (
        <Button label={t('export.resume')} onPress={() => mutation.mutate(savedArchive)} />
      )}
    </FooterBar>
  );

  return (
    <ScrollScreen title={t('export.title')} footer={footer}>
      <MessageView
        icon="documents-outline"
        title={t('export.part', { partNumber: partNumber + 1, partCount })}
        message={t('export.unfinishedHint')}
      />
    </ScrollScreen>
  );
}
