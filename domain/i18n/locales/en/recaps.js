export default {
  recaps: {
    periods: {
      week: 'Week',
      month: 'Month',
      year: 'Year',
    },
    titles: {
      week: '{{start, dayAndMonth}} – {{end, longDate}}',
      weekInOneMonth: '{{end, monthName}} {{firstDay}}–{{lastDay}}, {{year}}',
      month: '{{start, monthAndYear}}',
      calendarYear: 'The year {{year}}',
      ageYear_zero: '{{name, possessive}} first year',
      ageYear: 'The year {{name}} was {{count}}',
      dateRange: '{{start, shortDate}} – {{end, shortDate}}',
    },
  },
};
