import { html } from '@minnebo/domain/html.js';

test.each([
  ['escapes text', '<b>Åsa & "Bo"</b>', '<p>&lt;b&gt;Åsa &amp; &quot;Bo&quot;&lt;/b&gt;</p>'],
  ['keeps a nested result', html`<b>${'&'}</b>`, '<p><b>&amp;</b></p>'],
  ['escapes the text items of an array', [html`<i></i>`, '<i>'], '<p><i></i>&lt;i&gt;</p>'],
  ['omits null, undefined and false', [null, undefined, false], '<p></p>'],
  ['renders zero', 0, '<p>0</p>'],
])('%s', (title, value, expected) => {
  expect(String(html`<p>${value}</p>`)).toBe(expected);
});
