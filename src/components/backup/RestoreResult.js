import { useTranslation } from 'react-i18next';
import { useRecoveryState } from '../../hooks/letters/useLetters.js';
import { resetToTimeline } from '../../utils/navigation.js';
import Button from '../common/controls/Button.js';
import FooterBar from '../common/screens/FooterBar.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';
import MissingKeyNotice from '../letters/MissingKeyNotice.js';
import MergeOffer from '../siblings/MergeOffer.js';

export default function RestoreResult() {
  const { t } = useTranslation();
  const { keylessLetterCount } = useRecoveryState().data ?? {};

  const footer = (
    <FooterBar>
      <Button label={t('common.goToTimeline')} onPress={resetToTimeline} />
    </FooterBar>
  );

  return (
    <ScrollScreen title={t('restore.title')} footer={footer}>
      <MessageView icon="checkmark" color="success" title={t('restore.done')} />
      {keylessLetterCount > 0 && (
        <MissingKeyNotice message={t('restore.needsCode', { count: keylessLetterCount })} />
      )}
      <MergeOffer />
    </ScrollScreen>
  );
}
