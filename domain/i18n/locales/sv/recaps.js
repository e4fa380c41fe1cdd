export default {
  recaps: {
    periods: {
      week: 'Vecka',
      month: 'Månad',
      year: 'År',
    },
    titles: {
      week: '{{start, dayAndMonth}} – {{end, longDate}}',
      weekInOneMonth: '{{firstDay}}–{{lastDay}} {{end, monthName}} {{year}}',
      month: '{{start, monthAndYear, capitalized}}',
      calendarYear: 'Året {{year}}',
      ageYear_zero: '{{name, possessive}} första år',
      ageYear: '{{name, possessive}} år som {{count}}-åring',
      dateRange: '{{start, shortDate}} – {{end, shortDate}}',
    },
  },
};
