/** Billing without a store connection. Premium comes from the entitlement that the server holds. */
export const billing = {
  getProducts: async () => [],
  purchase: async (productId) => {
    throw new Error(`productId ${productId} cannot be purchased: no store is connected`);
  },
  restore: async () => null,
  getEntitlement: async () => ({ plan: 'free', period: null, expiresAt: null, purchase: null }),
};
