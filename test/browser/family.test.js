import { createEmail, signIn } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getExactButton } from './support/locators.js';
import { getDemoMediaPath, openPreview, pickFiles, readSharedText } from './support/preview.js';

/** Creates an invite on the open form, and returns the code in the shared link. */
async function createInvite(page, roleName) {
  await page.getByRole('radio', { name: roleName }).click();
  await getButton(page, /Create invite|Sync and invite/).click();
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await getExactButton(page, 'Share invite').click();
  await expect.poll(() => readSharedText(page)).toContain('/invites/');
  const [, inviteCode] = (await readSharedText(page)).match(/\/invites\/(\w+)/);
  await getExactButton(page, 'Done').click();
  return inviteCode;
}

/** Follows the link in a new browser context, which is another device, and returns its page. */
async function joinInNewContext(browser, t, { inviteCode, displayName }) {
  const page = await (await browser.newContext()).newPage();
  await openPreview(page, { path: `/join?code=${inviteCode}` });
  await getExactButton(page, 'Sign in to join').click();
  await signIn(page, t, createEmail(displayName.toLowerCase()));
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await getExactButton(page, 'Join').click();
  await getButton(page, 'Mira, switch child').waitFor();
  return page;
}

test('invites, joins, contributes and removes across three devices', async ({
  page: owner,
  browser,
  t,
}) => {
  test.slow();

  const inviteCodes = await test.step('the owner invites a contributor and a viewer', async () => {
    await openPreview(owner, { path: '/family', plan: 'premium', demo: true });
    await getButton(owner, 'Invite family').click();
    await getExactButton(owner, 'Sign in').click();
    await signIn(owner, t, createEmail('elin'));
    await owner.getByRole('radio', { name: 'Keep them private' }).click();
    await owner.getByRole('textbox', { name: 'Your name' }).fill('Elin');
    const contributor = await createInvite(owner, 'Contributor');
    await getButton(owner, 'Invite family').click();
    return { contributor, viewer: await createInvite(owner, 'Viewer') };
  });

  const contributor = await test.step('the contributor joins and adds a photo', async () => {
    const page = await joinInNewContext(browser, t, {
      inviteCode: inviteCodes.contributor,
      displayName: 'Jonas',
    });
    await getExactButton(page, 'Add memory').click();
    await pickFiles(getButton(page, 'Choose from library'), [getDemoMediaPath('ducks.jpg')]);
    await getButton(page, 'Remove photo').waitFor();
    await page.getByRole('textbox', { name: 'Title' }).fill('At the lake');
    await Promise.all([page.waitForResponse('**/sync/push'), getExactButton(page, 'Save').click()]);
    return page;
  });

  const viewer = await test.step('the viewer joins and sees only that photo', async () => {
    const page = await joinInNewContext(browser, t, {
      inviteCode: inviteCodes.viewer,
      displayName: 'Mormor',
    });
    await expect(page.getByText('By Jonas')).toBeVisible();
    await expect(getButton(page, 'At the lake').locator('img')).toBeVisible();
    await expect(page.getByText('The tallest tower yet')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Add memory' })).toBeHidden();
    return page;
  });

  await test.step('the owner removes the contributor and keeps the photo', async () => {
    await owner.getByLabel('Timeline', { exact: true }).click();
    await owner.getByLabel('Family', { exact: true }).click();
    await getExactButton(owner, 'Jonas, Contributor').click();
    await getExactButton(owner, 'Remove access').click();
    await getExactButton(owner.getByRole('alertdialog'), 'Remove access').click();
    await expect(owner.getByRole('button', { name: 'Jonas, Contributor' })).toBeHidden();
    await owner.getByLabel('Timeline', { exact: true }).click();
    await expect(owner.getByText('By Jonas')).toBeVisible();
  });

  await test.step('the contributor has lost access', async () => {
    await contributor.reload();
    await expect(contributor.getByRole('heading', { name: 'Access removed' })).toBeVisible();
  });

  await Promise.all([contributor, viewer].map((page) => page.context().close()));
});
