import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInviteCode } from '@minnebo/domain/family/inviteCode.js';

const LINK = 'https://minnebo.example.test/invites/ABCD2345';
const wrapLink = (link) =>
  `https://scanner.example.test/?url=${encodeURIComponent(link)}&data=05%7C02`;

for (const [description, text] of [
  ['a percent-encoded link', wrapLink(LINK)],
  ['a link that was encoded twice', wrapLink(wrapLink(LINK))],
  ['a percent-encoded app link', wrapLink('minnebo://join?code=ABCD2345')],
  ['an encoded link in a message with a percent sign', `100% worth it: ${wrapLink(LINK)}`],
  ["an encoded link after the scanner's own code", wrapLink(LINK).replace('?', '?code=17&')],
  ['a link in capitals', LINK.toUpperCase()],
]) {
  test(`parseInviteCode accepts ${description}`, () => {
    assert.equal(parseInviteCode(text), 'ABCD2345');
  });
}
