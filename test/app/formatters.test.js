import { i18n } from '../../src/i18n/index.js';
import { formatQuotaUsage } from '../../src/utils/formatSize.js';
import { formatAge, formatDuration } from '../../src/utils/formatters.js';

test.each([
  ['en', '2025-01-31', '2025-02-28', '1 month'],
  ['en', '2023-06-15', '2025-06-14', '23 months'],
  ['en', '2023-06-15', '2025-06-15', '2 years'],
  ['sv', '2024-02-29', '2024-05-29', '3 månader'],
  ['sv', '2023-06-15', '2025-06-15', '2 år'],
])('formats in %s the age from %s to %s as %s', (language, birthDate, date, expectedText) => {
  expect(formatAge(i18n.getFixedT(language), birthDate, date)).toBe(expectedText);
});

test.each([
  [20.03, '0:20'],
  [59.6, '1:00'],
  [600, '10:00'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([100e9, 100 * 1024 ** 3])('formats quotaBytes %d as 100 GB', (quotaBytes) => {
  const text = formatQuotaUsage(i18n.getFixedT('en'), { usedBytes: quotaBytes / 2, quotaBytes });

  expect(text).toBe('50\u00a0GB of 100\u00a0GB used');
});

test('keeps translation syntax in a name as text', () => {
  const name = '$t(common.save) {{date}} $& <b>';

  expect(i18n.getFixedT('en')('memory.author', { name })).toBe(`By ${name}`);
});
