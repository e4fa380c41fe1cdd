import { useTranslation } from 'react-i18next';
import { useDiscardLetterDraft } from '../../hooks/letters/useLetterDraft.js';
import Button from '../common/controls/Button.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';

/** Calls `onReload` for a retry, and after the draft is discarded. */
export default function UnreadableDraftScreen({ childId, onReload }) {
  const { t } = useTranslation();
  const discardMutation = useDiscardLetterDraft();

  return (
    <ScrollScreen title={t('letters.formTitle')}>
      <MessageView
        icon="alert-circle-outline"
        color="danger"
        title={t('letters.draftUnreadable')}
        message={t('errors.draft_unreadable')}
        action={{ label: t('common.retry'), onPress: onReload }}
      >
        <Button
          variant="text"
          label={t('letters.startOver')}
          isLoading={discardMutation.isPending}
          onPress={() => discardMutation.mutate({ childId }, { onSuccess: () => onReload() })}
        />
      </MessageView>
    </ScrollScreen>
  );
}
