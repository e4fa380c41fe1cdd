import { PRODUCT_IDS } from '@minnebo/domain/plans.js';
import { screen } from '@testing-library/react-native';
import { billing as releaseBilling } from '../../../src/adapters/billing.js';
import { purchasePremium, refreshEntitlement } from '../../../src/services/premium/premium.js';
import { listPreviewPhotos } from '../../../src/services/premium/previewPhotos.js';
import { startApiServer } from '../../support/apiServer.js';
import { createDeviceWithChild } from '../../support/device.js';
import { openComposerOnNewDevice } from '../../support/features/composer.js';
import { startFamilyScenario } from '../../support/features/family.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { completeSignIn } from '../../support/signIn.js';
import { OWNER_EMAIL } from '../../support/syncScenario.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

async function openSheetFromSettings(device) {
  await refreshEntitlement(device.context);
  await renderApp(device, { initialUrl: '/settings' });
  await pressButton(/^Your plan/);
}

/** Buys Premium from an open Composer while signed out, and returns the device. */
async function purchaseFromComposer() {
  const server = await startApiServer();
  const { device } = await openComposerOnNewDevice('Text', { server });
  await typeText('Story', 'Everyone came.');
  await selectOption(/^Occasion/);
  await pressButton(/^Annual/);
  await completeSignIn(server, OWNER_EMAIL);
  await pressButton(/^Annual/);
  await screen.findByText('Premium is active');
  return device;
}

test('keeps the draft through sign-in and purchase', async () => {
  await purchaseFromComposer();

  expect(screen.getByLabelText('Story')).toHaveDisplayValue('Everyone came.');
});

test.each([
  ['Terms of Use', 'Your memories are yours'],
  ['Privacy', 'Sync is your choice'],
])('returns to the offer after the link to %s', async (linkLabel, expectedHeading) => {
  await openComposerOnNewDevice('Text');
  await selectOption(/^Occasion/);
  await pressButton(linkLabel);
  await screen.findByText(expectedHeading);

  await pressButton('Back');

  expect(await screen.findByText(/^Occasions gather photos/)).toBeOnTheScreen();
});

test('leaves private photos out of the preview', async () => {
  const { device, child } = await createDeviceWithChild({ plan: 'free' });
  const { media } = await addMemory(device, child, { kind: 'photo' });
  await addMemory(device, child, { kind: 'photo', isPrivate: true });

  expect(await listPreviewPhotos(device.context, child.id)).toMatchObject([{ id: media[0].id }]);
});

test('does not sync for an account that was made for Premium', async () => {
  const device = await purchaseFromComposer();

  const paths = new Set(device.adapters.network.requests.map(({ path }) => path));
  expect([...paths]).toEqual(['/auth/request', '/auth/verify', '/account', '/entitlement/verify']);
});

test('shows a restored subscription in Settings', async () => {
  const { owner } = await startFamilyScenario();
  await openSheetFromSettings(owner);
  await screen.findByText('Restore purchase');
  owner.adapters.billing.setPlan('premium');

  await pressButton('Restore purchase');

  expect(await screen.findByText('Annual plan, active until June 17, 2027')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  const { owner } = await startFamilyScenario();
  await openSheetFromSettings(owner);

  await pressButton('Restore purchase');

  expect(await screen.findByText('We found no subscription to restore.')).toBeOnTheScreen();
});

test('says when the store declines a purchase', async () => {
  const { owner } = await startFamilyScenario();
  owner.adapters.billing.setPurchaseOutcome('failure');
  await openSheetFromSettings(owner);

  await pressButton(/^Monthly/);

  expect(await screen.findByText(/^The app store could not complete this/)).toBeOnTheScreen();
});

test('shows when Premium ended', async () => {
  const { server, owner } = await startFamilyScenario();
  await purchasePremium(owner.context, PRODUCT_IDS.monthly);
  server.clock.setNow('2026-08-01T12:00:00');
  owner.adapters.clock.setNow('2026-08-01T12:00:00');

  await renderApp(owner, { initialUrl: '/settings' });

  expect(await screen.findByText(/^Premium ended on July 17, 2026/)).toBeOnTheScreen();
});

describe('with the billing adapter of the release', () => {
  async function openReleaseSheet() {
    const { server, owner } = await startFamilyScenario();
    Object.assign(owner.adapters.billing, releaseBilling);
    await openSheetFromSettings(owner);
    return server;
  }

  test('says that purchases are unavailable, and offers no product', async () => {
    await openReleaseSheet();

    expect(await screen.findByText(/^You cannot buy Premium/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Monthly|Annual/ })).toBeNull();
  });

  test('honours a grant from the operator', async () => {
    const server = await openReleaseSheet();
    await server.grantPremium(OWNER_EMAIL, '2030-01-01');

    await pressButton('Check my account for Premium');

    expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
  });
});
