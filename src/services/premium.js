import { updateSettings } from './settings.js';

export function listProducts({ billing }) {
  return billing.getProducts();
}

/** Returns the new entitlement, or null if the user cancels. */
export async function purchasePremium(context, productId) {
  return (await context.billing.purchase(productId)) && refreshEntitlement(context);
}

/** Returns the new entitlement, or null if there is nothing to restore. */
export async function restorePremium(context) {
  return (await context.billing.restore()) && refreshEntitlement(context);
}

async function refreshEntitlement(context) {
  const { plan, period, expiresAt } = await context.billing.getEntitlement();
  const entitlement = { plan, period, expiresAt };
  await updateSettings(context, { entitlement });
  return entitlement;
}
