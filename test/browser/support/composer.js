import { readFileSync } from 'node:fs';
import { createDemoFamily, signIn } from './accounts.js';
import { getDemoMediaPath, openPreview, pickFiles } from './preview.js';

/** Signs in as the owner of a shared journal, and opens the Composer. */
export async function openSharedComposer(page, t, language) {
  const { owner } = await createDemoFamily(language);
  await openPreview(page);
  await page.getByRole('button', { name: t('onboarding.signIn') }).click();
  await signIn(page, t, owner);
  await page.getByRole('button', { name: t('timeline.addMemory'), exact: true }).click();
}

/** Picks a photo whose file name holds `captureDate`, and waits until it is in the draft. */
export async function pickPhotoTakenOn(page, t, captureDate) {
  await pickFiles(page.getByRole('button', { name: t('composer.chooseFromLibrary') }), {
    name: `${captureDate}.jpg`,
    mimeType: 'image/jpeg',
    buffer: readFileSync(getDemoMediaPath('snow.jpg')),
  });
  await page.getByText(t('composer.suggestedTitleHint')).waitFor();
  await page.getByRole('button', { name: t('composer.takePhoto') }).waitFor();
}
