import { useTranslation } from 'react-i18next';
import { useErrorPresenter } from '../../hooks/useErrorPresenter.js';
import {
  useEntitlement,
  useProducts,
  usePurchasePremium,
  useRestorePremium,
} from '../../hooks/usePremium.js';
import { showSnackbar } from '../../store/snackbar.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import QueryView from '../common/QueryView.js';

export default function PurchaseOptions({ closeSheet }) {
  const { t } = useTranslation();
  const presentError = useErrorPresenter();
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
  const restoreMutation = useRestorePremium(mutationOptions);

  if (entitlement?.plan === 'premium') {
    return (
      <Notice
        icon="checkmark-circle-outline"
        color="success"
        message={t('premium.status.premium.subtitle', { date: entitlement.expiresAt })}
      />
    );
  }
  if (productsQuery.data?.length === 0)
    return <Notice color="warning" message={t('premium.storeUnavailable')} />;

  return (
    <QueryView query={productsQuery}>
      {(products) => (
        <>
          {products.map(({ id, period, priceText }) => (
            <Button
              key={id}
              variant={period === 'annual' ? 'primary' : 'secondary'}
              label={t(`premium.products.${period}`, { priceText })}
              disabled={purchaseMutation.isPending}
              onPress={() => purchaseMutation.mutate(id)}
            />
          ))}
          {restoreMutation.isSuccess && (
            <Notice color="warning" message={t('premium.nothingToRestore')} />
          )}
          <Button
            variant="text"
            label={t('premium.restore')}
            isLoading={restoreMutation.isPending}
            onPress={restoreMutation.mutate}
          />
          <AppText variant="caption" color="textMuted" align="center">
            {t('premium.terms')}
          </AppText>
        </>
      )}
    </QueryView>
  );
}
