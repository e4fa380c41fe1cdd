export default {
  news: {
    title: 'Nytt sedan sist',
    count_one: '{{count}} nytt',
    count_other: '{{count}} nya',
    otherChild: 'Det finns något nytt i en annan dagbok',
    emptyTitle: 'Du har sett allt',
    emptyMessage: 'Nya minnen, kommentarer och återblickar från familjen dyker upp här.',
  },
};
