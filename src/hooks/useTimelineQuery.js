import { getBirthday, includeDatesBeforeBirth } from '@minnebo/domain/age.js';
import { getAgeYearRange } from '@minnebo/domain/recapPeriod.js';
import { normalizeSearchText } from '@minnebo/domain/text.js';
import { useMemo } from 'react';
import { useTimelineQueryStore } from '../store/timelineQuery.js';

/** Returns the `useTimeline` query for the user's choices. Its identity changes only with its content. */
export function useTimelineQuery({ id: childId, birthDate }) {
  const { filter, ageInYears, endDate, searchText: typedText } = useTimelineQueryStore();
  const searchText = normalizeSearchText(typedText ?? '');

  return useMemo(
    () => ({ childId, filter, searchText, range: getDateRange(birthDate, ageInYears, endDate) }),
    [childId, birthDate, filter, ageInYears, endDate, searchText],
  );
}

function getDateRange(birthDate, ageInYears, endDate) {
  const range =
    ageInYears === null
      ? endDate && { start: birthDate, end: endDate }
      : getAgeYearRange(birthDate, getBirthday(birthDate, ageInYears));
  return range && includeDatesBeforeBirth(range, birthDate);
}
