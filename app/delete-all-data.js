import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import PermanentDeletionForm from '../src/components/common/forms/PermanentDeletionForm.js';
import Notice from '../src/components/common/status/Notice.js';
import TransferOffer from '../src/components/family/TransferOffer.js';
import { useAccount } from '../src/hooks/account/useAccount.js';
import { useDeleteAllData } from '../src/hooks/account/useDeleteAllData.js';
import { useChildren } from '../src/hooks/children/useChildren.js';
import { useEntitlement } from '../src/hooks/premium/usePremium.js';
import { useSetting } from '../src/hooks/settings/useSettings.js';

export default function DeleteAllDataRoute() {
  const { t } = useTranslation();
  const account = useAccount();
  const lastAccountId = useSetting('lastAccountId');
  const entitlement = useEntitlement().data;
  const ownedChildren = useChildren().filter((child) => child.canDelete);
  const deleteMutation = useDeleteAllData();

  return (
    <PermanentDeletionForm
      title={t('settings.deleteAllData')}
      alternative={
        account && ownedChildren.map((child) => <TransferOffer key={child.id} child={child} />)
      }
      warning={
        account
          ? t('deleteAllData.accountWarning', { email: account.email })
          : t('deleteAllData.deviceWarning')
      }
      expectedText={t('deleteAllData.confirmationWord')}
      mutation={deleteMutation}
      onSubmit={(confirmationText) => deleteMutation.mutate({ confirmationText })}
    >
      {account === null && lastAccountId && (
        <Notice
          icon="cloud-outline"
          color="warning"
          message={t('deleteAllData.signInFirst')}
          action={{ label: t('signIn.title'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
      {entitlement?.plan === 'premium' && entitlement.period && (
        <Notice icon="card-outline" message={t('deleteAllData.subscription')} />
      )}
    </PermanentDeletionForm>
  );
}
