import { buildDemoJournal } from '../../../dev/demo/journal.js';

describe.each(['2026-01-01', '2026-08-31', '2026-12-31', '2028-03-01'])('on %s', (today) => {
  const { child, memories } = buildDemoJournal({ today, language: 'sv' });
  const dates = memories.map((memory) => memory.date);

  test('dates every memory between birthDate and today', () => {
    expect(dates.filter((date) => date < child.birthDate || date > today)).toEqual([]);
  });

  test('has a memory on the same day of an earlier year', () => {
    expect(dates.map((date) => date.slice(5))).toContain(today.slice(5));
  });
});
