import { getEntitlement } from '../../services/premium/plans.js';
import {
  listProducts,
  purchasePremium,
  refreshEntitlement,
  restorePurchases,
} from '../../services/premium/premium.js';
import { describePremiumCoverage } from '../../services/premium/premiumCoverage.js';
import { listPreviewPhotos } from '../../services/premium/previewPhotos.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useNetworkTask } from '../common/useNetworkTask.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

export function useEntitlement() {
  return useLocalQuery({
    queryKey: ['entitlement'],
    tables: ['settings'],
    queryFn: getEntitlement,
  });
}

export function usePremiumCoverage() {
  return useLocalQuery({
    queryKey: ['premiumCoverage'],
    tables: ['children', 'settings'],
    queryFn: describePremiumCoverage,
  });
}

export function usePreviewPhotos(childId) {
  return useLocalQuery({
    queryKey: ['previewPhotos', childId],
    tables: ['memories'],
    queryFn: (context) => listPreviewPhotos(context, childId),
  });
}

export function useProducts() {
  return useLocalQuery({ queryKey: ['products'], tables: [], queryFn: listProducts });
}

export function usePurchasePremium(options) {
  return useServiceMutation(purchasePremium, options);
}

export function useRestorePurchases(options) {
  return useServiceMutation(restorePurchases, options);
}

export function useEntitlementRefresh() {
  useNetworkTask(refreshEntitlement);
}
