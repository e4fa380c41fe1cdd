import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { simpleParser } from 'mailparser';
import nodemailer from 'nodemailer';
import { buildCodeMessage } from '../../server/src/mail/codeMessage.js';
import { buildRecapMessage } from '../../server/src/mail/recapMessage.js';
import { writeTemporaryFile } from './support/temporaryFile.js';

const MARKUP = '<b>Åsa & "Bo"</b>';
const ESCAPED_MARKUP = '&lt;b&gt;Åsa &amp; &quot;Bo&quot;&lt;/b&gt;';
const MONTHLY_RECAP = {
  period: 'month',
  start: '2026-01-01',
  end: '2026-01-31',
  story: 'This month Mira had 5 moments.',
};
const RECAP_OPTIONS = {
  language: 'en',
  childName: 'Mira',
  recap: MONTHLY_RECAP,
  thumbnailPaths: [],
  pageUrl: 'https://minnebo.example.test/family',
};

/** Encodes `message` as nodemailer sends it, and parses it as a mail client would. */
async function encodeAndParse(message) {
  const transport = nodemailer.createTransport({ streamTransport: true });
  const sentMail = await transport.sendMail({ to: 'mormor@example.test', ...message });
  return simpleParser(sentMail.message);
}

describe('sign-in message', () => {
  for (const [language, expectedSubject] of [
    ['en', 'Your Minnebo sign-in code'],
    ['sv', 'Din inloggningskod till Minnebo'],
  ]) {
    test(`has a subject in language ${language}`, () => {
      const { subject } = buildCodeMessage('signIn', { language, code: '00421337' });

      assert.equal(subject, expectedSubject);
    });
  }

  test('shows the code in the text and HTML parts', () => {
    const { text, html } = buildCodeMessage('signIn', { language: 'en', code: '00421337' });

    assert.match(text, /code: 00421337\n/);
    assert.match(html, />00421337</);
  });
});

describe('recap message', () => {
  for (const [language, childName, expectedSubject] of [
    ['en', 'Mira', 'Mira’s month: January 2026'],
    ['en', 'Elias', 'Elias’s month: January 2026'],
    ['sv', 'Mira', 'Miras månad: januari 2026'],
    ['sv', 'Elias', 'Elias månad: januari 2026'],
    ['sv', 'Max', 'Max månad: januari 2026'],
  ]) {
    test(`uses the possessive of ${childName} in language ${language}`, () => {
      const { subject } = buildRecapMessage({ ...RECAP_OPTIONS, language, childName });

      assert.equal(subject, expectedSubject);
    });
  }

  // The spaces around the dash differ between ICU versions.
  for (const [period, start, end, expectedSubject] of [
    ['week', '2026-01-05', '2026-01-11', /^Miras vecka: 5\s?–\s?11 januari 2026$/],
    ['year', '2025-03-14', '2026-03-13', /^Miras år: mars 2025\s?–\s?mars 2026$/],
  ]) {
    test(`names the date range of a ${period}`, () => {
      const recap = { ...MONTHLY_RECAP, period, start, end };

      const { subject } = buildRecapMessage({ ...RECAP_OPTIONS, language: 'sv', recap });

      assert.match(subject, expectedSubject);
    });
  }

  test('escapes markup in the story in the HTML part', () => {
    const recap = { ...MONTHLY_RECAP, story: MARKUP };

    const { html } = buildRecapMessage({ ...RECAP_OPTIONS, recap });

    assert.ok(html.includes(`>${ESCAPED_MARKUP}</p>`));
  });

  test('escapes markup in childName in the HTML part', () => {
    const { html } = buildRecapMessage({ ...RECAP_OPTIONS, childName: MARKUP });

    assert.ok(html.includes(`>${ESCAPED_MARKUP}’s month</h1>`));
    assert.doesNotMatch(html, /<b>/);
  });

  test('delivers markup unchanged in the subject and the text part', async () => {
    const recap = { ...MONTHLY_RECAP, story: MARKUP };
    const message = buildRecapMessage({ ...RECAP_OPTIONS, childName: MARKUP, recap });

    const { subject, text } = await encodeAndParse(message);

    assert.equal(subject, `<b>Åsa & "Bo"</b>’s month: January 2026`);
    assert.ok(text.includes('\n<b>Åsa & "Bo"</b>\n'));
  });

  test('keeps the line breaks of the story', () => {
    const recap = { ...MONTHLY_RECAP, story: 'First snow.\nFirst tooth.' };

    const { html } = buildRecapMessage({ ...RECAP_OPTIONS, recap });

    assert.ok(html.includes('First snow.<br />First tooth.'));
  });

  test('shows an attached thumbnail inline', async (testContext) => {
    const thumbnailPaths = [writeTemporaryFile(testContext, Buffer.from('/9j/', 'base64'))];

    const { html } = await encodeAndParse(buildRecapMessage({ ...RECAP_OPTIONS, thumbnailPaths }));

    assert.ok(html.includes('<img src="data:image/jpeg;base64,/9j/"'));
  });

  test('attaches only the first 6 thumbnails', () => {
    const thumbnailPaths = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];

    const { attachments } = buildRecapMessage({ ...RECAP_OPTIONS, thumbnailPaths });

    assert.deepEqual(
      attachments.map(({ path }) => path),
      ['a', 'b', 'c', 'd', 'e', 'f'],
    );
  });
});
