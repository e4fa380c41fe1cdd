import { useTranslation } from 'react-i18next';
import { useShareInvite } from '../../../hooks/family/useInvites.js';
import { navigateBack } from '../../../utils/navigation.js';
import Button from '../../common/controls/Button.js';
import FormIntroduction from '../../common/forms/FormIntroduction.js';
import FooterBar from '../../common/screens/FooterBar.js';
import ScrollScreen from '../../common/screens/ScrollScreen.js';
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
