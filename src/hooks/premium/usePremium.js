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
  return useLocalQuery(['entitlement'], getEntitlement, { tables: ['settings'] });
}

export function usePremiumCoverage() {
  return useLocalQuery(['premiumCoverage'], describePremiumCoverage, {
    tables: ['children', 'settings'],
  });
}

export function usePreviewPhotos(childId) {
  return useLocalQuery(['previewPhotos', childId], listPreviewPhotos, { tables: ['memories'] });
}

export function useProducts() {
  return useLocalQuery(['products'], listProducts);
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
