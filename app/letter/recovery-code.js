import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '../../src/components/common/Button.js';
import FooterBar from '../../src/components/common/FooterBar.js';
import Notice from '../../src/components/common/Notice.js';
import QueryScreen from '../../src/components/common/QueryScreen.js';
import ScrollScreen from '../../src/components/common/ScrollScreen.js';
import TextCard from '../../src/components/common/TextCard.js';
import RecoveryCodeCard from '../../src/components/letters/RecoveryCodeCard.js';
import { useConfirmRecoveryCode, useRecoveryState } from '../../src/hooks/useLetters.js';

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
