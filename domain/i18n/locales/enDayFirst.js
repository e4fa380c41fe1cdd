// Replaces the English texts that put the month before the day.
export default {
  recaps: { titles: { weekInOneMonth: '{{firstDay}}–{{lastDay}} {{end, monthName}} {{year}}' } },
};
