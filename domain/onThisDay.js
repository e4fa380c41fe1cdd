import { getAgeInMonths } from './age.js';
import { addDays, addMonths } from './calendarDate.js';

// `addMonths` clamps up to three later days to a month's last day, such as 29 to 31 to 28 February.
const DAY_OFFSETS = [0, 1, 2, 3];

/**
 * Returns the dates that lie a whole number of years before `today`, back to `earliestDate`. While
 * `earliestDate` is less than a year ago, it returns those a whole number of months before.
 */
export function listAnniversaryDates({ earliestDate, today }) {
  const totalMonthCount = getAgeInMonths(earliestDate, today);
  const stepMonthCount = totalMonthCount < 12 ? 1 : 12;
  const dates = [];
  for (
    let monthCount = stepMonthCount;
    monthCount <= totalMonthCount;
    monthCount += stepMonthCount
  ) {
    const candidates = DAY_OFFSETS.map((offset) => addDays(addMonths(today, -monthCount), offset));
    dates.push(...candidates.filter((date) => addMonths(date, monthCount) === today));
  }
  return dates;
}
