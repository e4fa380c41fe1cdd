export default {
  deletion: {
    warningTitle: 'Det här går inte att ångra',
    confirmationLabel: 'Skriv ”{{expectedText}}” för att bekräfta',
    submit: 'Radera permanent',
  },
  format: {
    quote: '”{{text}}”',
    date: '{{date, longDate}}',
    shortDate: '{{date, shortDate}}',
    month: '{{date, monthAndYear, capitalized}}',
    weekday: '{{date, weekdayName, capitalized}}',
    time: '{{timestamp, clockTime}}',
    months_one: '{{count}} månad',
    months_other: '{{count}} månader',
    years_one: '{{count}} år',
    years_other: '{{count}} år',
    memories_one: '{{count}} minne',
    memories_other: '{{count}} minnen',
  },
};
