import { useTranslation } from 'react-i18next';
import { useShareInvite } from '../../hooks/useInvites.js';
import { navigateBack } from '../../utils/navigation.js';
import Button from '../common/Button.js';
import FooterBar from '../common/FooterBar.js';
import FormIntroduction from '../common/FormIntroduction.js';
import ScrollScreen from '../common/ScrollScreen.js';
import InviteCodeCard from './InviteCodeCard.js';

export default function InviteResult({ invite }) {
  const { t } = useTranslation();
  const shareMutation = useShareInvite();

  return (
    <ScrollScreen
      title={t('invite.title')}
      footer={
        <FooterBar>
          <Button
            icon="share-outline"
            label={t('invite.share')}
            onPress={() => shareMutation.mutate(invite)}
          />
          <Button variant="text" label={t('common.done')} onPress={navigateBack} />
        </FooterBar>
      }
    >
      <FormIntroduction
        icon="mail-open-outline"
        title={t('invite.readyTitle')}
        message={t('invite.readyMessage')}
      />
      <InviteCodeCard invite={invite} />
    </ScrollScreen>
  );
}
