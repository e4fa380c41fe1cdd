import { existsSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { buildDemoJournal } from '../../dev/demo/journal.js';
import { exportJournal } from '../../src/services/backup/export/exportJournal.js';
import { saveChild } from '../../src/services/children/children.js';
import { openJournal } from '../../src/services/common/journal.js';
import { lockLetter } from '../../src/services/letters/letters.js';
import { importAsset } from '../../src/services/media/importing.js';
import { buildMemory, saveMemory } from '../../src/services/memories.js';
import { generateDueRecaps } from '../../src/services/recaps/generation.js';
import { createFakeAdapters } from '../fakes/index.js';
import { unzipWebsite } from './support/backup.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { getDemoMediaPath } from './support/preview.js';

const TODAY = '2026-06-17';
const CHILD_NAME = 'Jörg/Åsa #1';
const MARKUP = {
  title: `"><b>${'W'.repeat(60)}</b>`,
  body: '</script><script>document.body.remove()</script> 🐣\n\n  a &amp; b {{name}} $t(common.ok)',
};

const test = baseTest.extend({
  async indexUrl({ language }, provideFixture) {
    const adapters = createFakeAdapters({ plan: 'premium', language, now: `${TODAY}T12:00` });
    const context = await openJournal(adapters);
    await saveJournal(context, language);
    const options = { format: 'html', includesPrivate: true, includesLetters: true };
    const { uri } = await exportJournal(context, options);
    await provideFixture(await unzipWebsite(fileURLToPath(uri)));
    adapters.dispose();
  },
});

/** Saves the demo journal with recaps, and with markup in a memory and in an unlocked letter. */
async function saveJournal(context, language) {
  const { child, memories } = buildDemoJournal({ today: TODAY, language });
  const getAsset = (file) => ({
    ...file,
    uri: pathToFileURL(getDemoMediaPath(file.fileName)).href,
  });
  const avatarAsset = getAsset(child.avatar);
  const { id: childId } = await saveChild(context, { ...child, name: CHILD_NAME, avatarAsset });
  for (const memory of [...memories, { ...MARKUP, kind: 'photo', media: [child.avatar] }]) {
    const media = await Promise.all(
      memory.media.map((file) => importAsset(context, getAsset(file))),
    );
    await saveMemory(context, buildMemory(context, { ...memory, childId, media }));
  }
  await lockLetter(context, { ...MARKUP, childId, unlockDate: '2026-07-01' });
  context.clock.setNow('2026-07-01T12:00');
  await generateDueRecaps(context);
}

/** Opens index.html and each page that it links to, and joins the results of `inspectPage`. */
async function inspectAllPages(page, indexUrl, inspectPage) {
  await page.goto(indexUrl);
  const pageUrls = await page
    .getByRole('link')
    .evaluateAll((links) => links.map(({ href }) => href));
  expect(pageUrls).toHaveLength(7);
  const results = [];
  for (const url of [indexUrl, ...pageUrls]) {
    await page.goto(url);
    results.push(...(await page.evaluate(inspectPage)));
  }
  return results;
}

function listReferences() {
  return [...document.querySelectorAll('[href], [src]')]
    .flatMap((element) => [element.href, element.src, element.poster].filter(Boolean))
    .map((url) => ({
      url,
      hasAnchor: Boolean(document.querySelector(new URL(url).hash || 'html')),
    }));
}

/** Rejects if one of them fails to load. */
function loadImagesAndFonts() {
  for (const image of document.images) image.loading = 'eager';
  return Promise.all([
    ...[...document.images].map((image) => image.decode()),
    ...[...document.fonts].map((font) => font.load()),
  ]);
}

test('every link and media reference resolves', async ({ page, indexUrl }) => {
  const references = await inspectAllPages(page, indexUrl, listReferences);

  const isBroken = ({ url, hasAnchor }) => !hasAnchor || !existsSync(fileURLToPath(url));
  expect(references.filter(isBroken)).toEqual([]);
});

test('the images and fonts load without a network request', async ({ page, indexUrl }) => {
  const protocols = new Set();
  page.on('request', (request) => protocols.add(new URL(request.url()).protocol));

  await inspectAllPages(page, indexUrl, loadImagesAndFonts);

  expect([...protocols]).toEqual(['file:']);
});

test('no page is wider than a 320-pixel screen', async ({ page, indexUrl }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  const widths = await inspectAllPages(page, indexUrl, () => [
    document.documentElement.scrollWidth,
  ]);

  expect(new Set(widths)).toEqual(new Set([320]));
});

test('a phone shows the current page in the navigation', async ({ page, indexUrl }) => {
  await page.goto(indexUrl);

  await page.getByRole('link', { name: 'Letters' }).click();

  await expect(page.getByRole('link', { name: 'Letters' })).toBeInViewport();
});

for (const pageTitle of ['2026', 'Letters']) {
  test(`markup stays text on the page ${pageTitle}`, async ({ page, indexUrl }) => {
    await page.goto(indexUrl);

    await page.getByRole('link', { name: pageTitle }).click();

    const card = page.getByRole('article').filter({ hasText: MARKUP.title });
    expect(await card.innerText()).toContain(MARKUP.body);
    await expect(page).toHaveTitle(`${pageTitle} · Jörg/Åsa #1’s journal`);
  });
}

test('every video and recording plays', async ({ page, indexUrl }) => {
  const tagNames = await inspectAllPages(page, indexUrl, () =>
    Promise.all(
      [...document.querySelectorAll('video, audio')].map((player) =>
        player.play().then(() => player.tagName),
      ),
    ),
  );

  expect(new Set(tagNames)).toEqual(new Set(['VIDEO', 'AUDIO']));
});
