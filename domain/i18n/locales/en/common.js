export default {
  deletion: {
    warningTitle: 'This cannot be undone',
    confirmationLabel: 'Type “{{expectedText}}” to confirm',
    submit: 'Delete permanently',
  },
  format: {
    quote: '“{{text}}”',
    date: '{{date, longDate}}',
    shortDate: '{{date, shortDate}}',
    month: '{{date, monthAndYear, capitalized}}',
    weekday: '{{date, weekdayName, capitalized}}',
    time: '{{timestamp, clockTime}}',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    years_one: '{{count}} year',
    years_other: '{{count}} years',
    memories_one: '{{count}} memory',
    memories_other: '{{count}} memories',
  },
};
