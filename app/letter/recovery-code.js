import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import TextCard from '../../src/components/common/cards/TextCard.js';
import Button from '../../src/components/common/controls/Button.js';
import FooterBar from '../../src/components/common/screens/FooterBar.js';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import ScrollScreen from '../../src/components/common/screens/ScrollScreen.js';
import Notice from '../../src/components/common/status/Notice.js';
import RecoveryCodeCard from '../../src/components/letters/RecoveryCodeCard.js';
import { useConfirmRecoveryCode, useRecoveryState } from '../../src/hooks/letters/useLetters.js';

const REASONS = ['locked', 'replaced'];

export default function RecoveryCodeRoute() {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams();
  const recoveryQuery = useRecoveryState();
  const confirmMutation = useConfirmRecoveryCode();
  const footer = (
    <FooterBar>
      <Button label={t('recoveryCode.confirm')} onPress={confirmMutation.mutate} />
    </FooterBar>
  );

  return (
    <QueryScreen title={t('recoveryCode.title')} query={recoveryQuery}>
      {({ code }) => (
        <ScrollScreen title={t('recoveryCode.title')} footer={code && footer}>
          {REASONS.includes(reason) && (
            <Notice
              icon="checkmark-circle-outline"
              color="success"
              message={t(`recoveryCode.reasons.${reason}`)}
            />
          )}
          <RecoveryCodeCard />
          <TextCard
            icon="phone-portrait-outline"
            title={t('recoveryCode.whenTitle')}
            text={t('recoveryCode.whenText')}
          />
        </ScrollScreen>
      )}
    </QueryScreen>
  );
}
