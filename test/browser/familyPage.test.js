import { createEmail } from './support/accounts.js';
import { createDemoInvite, fillLatestCode, submitEmail } from './support/familyPage.js';
import { expect, test } from './support/fixtures.js';

test.use({ javaScriptEnabled: false });

async function joinInBrowser(page, t) {
  const family = await createDemoInvite('en');
  const email = createEmail('farmor');
  await page.goto(family.invite.inviteUrl);
  await page.getByRole('link', { name: 'Continue in the browser' }).click();
  await submitEmail(page, t, email);
  await fillLatestCode(page, t, email);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Your name').fill('Farmor');
  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByRole('heading', { name: 'Mira', level: 1 })).toBeVisible();
  return family;
}

for (const tagName of ['video', 'audio']) {
  test(`an invite link leads to playing ${tagName}`, async ({ page, t }) => {
    await joinInBrowser(page, t);
    const player = page.locator(tagName).first();

    await player.press('Space');

    await expect.poll(() => player.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
  });
}

test('a removed member loses the page and its media', async ({ page, t }) => {
  const { callApi, invite } = await joinInBrowser(page, t);
  const videoUrl = await page
    .locator('video')
    .first()
    .evaluate((element) => element.src);

  await callApi('DELETE', `/members/${invite.id}`);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Access removed' })).toBeVisible();
  expect((await page.request.get(videoUrl)).status()).toBe(403);
});

test('a comment of <script> and {{name}} stays text', async ({ page, t }) => {
  const text = '<script>alert(1)</script> {{name}}';
  await joinInBrowser(page, t);
  await page.getByRole('link', { name: 'Write a comment' }).first().click();

  await page.getByLabel('Write a comment').fill(text);
  await page.getByRole('button', { name: 'Send comment' }).click();

  await expect(page.getByRole('paragraph').filter({ hasText: text })).toBeInViewport();
});

test('a heart returns to its memory in the list', async ({ page, t }) => {
  await joinInBrowser(page, t);
  const card = page.getByRole('article').nth(8);

  await card.getByRole('button', { name: 'Give a heart' }).click();

  await expect(card.getByText(/from .*Farmor/)).toBeInViewport();
});

test('Sign out leads to the sign-in page', async ({ page, t }) => {
  await joinInBrowser(page, t);

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'What is your email?' })).toBeVisible();
});
