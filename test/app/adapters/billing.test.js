import { billing } from '../../../src/adapters/billing.js';

test.each([
  ['getProducts', []],
  ['restore', null],
  ['getEntitlement', { plan: 'free', period: null, expiresAt: null, purchase: null }],
])('%s resolves to %j without a store', async (functionName, expected) => {
  expect(await billing[functionName]()).toEqual(expected);
});

test('purchase rejects without a store', async () => {
  await expect(billing.purchase('app.minnebo.premium.annual')).rejects.toThrow('no store');
});
