import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useErrorPresenter } from '../../hooks/common/useErrorPresenter.js';
import {
  useEntitlement,
  useProducts,
  usePurchasePremium,
  useRestorePurchases,
} from '../../hooks/premium/usePremium.js';
import { showSnackbar } from '../../store/snackbar.js';
import AppText from '../common/AppText.js';
import Button from '../common/controls/Button.js';
import Notice from '../common/status/Notice.js';
import QueryView from '../common/status/QueryView.js';

/** While signed out, each action calls `onSignIn` instead. */
export default function PurchaseOptions({ closeSheet, onSignIn }) {
  const { t } = useTranslation();
  const presentError = useErrorPresenter();
  const account = useAccount();
  const entitlement = useEntitlement().data;
  const productsQuery = useProducts();
  const mutationOptions = {
    async onSuccess(newEntitlement) {
      if (newEntitlement?.plan !== 'premium') return;
      await closeSheet();
      showSnackbar(t('premium.activated'));
    },
    onError: (error) => closeSheet().then(() => presentError(error)),
  };
  const purchaseMutation = usePurchasePremium(mutationOptions);
  const restoreMutation = useRestorePurchases(mutationOptions);
  const isBusy = account === undefined || purchaseMutation.isPending || restoreMutation.isPending;

  if (entitlement?.plan === 'premium') {
    const { period, expiresAt } = entitlement;
    const key = period ? 'premium.activeSubscription' : 'premium.status.premium.subtitle';
    return (
      <Notice
        icon="checkmark-circle-outline"
        color="success"
        message={t(key, { date: expiresAt })}
      />
    );
  }

  return (
    <QueryView query={productsQuery}>
      {(products) => (
        <>
          {products.length === 0 && (
            <Notice color="warning" message={t('premium.storeUnavailable')} />
          )}
          {products.map(({ id, period, priceText }) => (
            <Button
              key={id}
              variant={period === 'annual' ? 'primary' : 'secondary'}
              label={t(`premium.products.${period}`, { priceText })}
              isLoading={purchaseMutation.isPending && purchaseMutation.variables === id}
              disabled={isBusy}
              onPress={account ? () => purchaseMutation.mutate(id) : onSignIn}
            />
          ))}
          {products.length > 0 && (
            <AppText variant="caption" color="textMuted" align="center">
              {account === null && `${t('premium.signInHint')} `}
              {t('premium.terms')}
            </AppText>
          )}
          {restoreMutation.data?.plan === 'free' && (
            <Notice color="warning" message={t('premium.nothingToRestore')} />
          )}
          <Button
            variant="text"
            label={t(products.length > 0 ? 'premium.restore' : 'premium.checkAccount')}
            isLoading={restoreMutation.isPending}
            disabled={isBusy}
            onPress={account ? restoreMutation.mutate : onSignIn}
          />
        </>
      )}
    </QueryView>
  );
}
