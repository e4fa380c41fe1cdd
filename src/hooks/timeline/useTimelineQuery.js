import { getBirthday, includeDatesBeforeBirth } from '@minnebo/domain/age.js';
import { getAgeYearRange } from '@minnebo/domain/recaps/recapPeriod.js';
import { normalizeSearchText } from '@minnebo/domain/text.js';
import { useMemo } from 'react';
import { useTimelineQueryStore } from '../../store/timelineQuery.js';

/** Returns the `useTimeline` query for the user's choices. Its identity changes only with its content. */
export function useTimelineQuery({ id: childId, birthDate }) {
  const filter = useTimelineQueryStore((state) => state.filter);
  const ageInYears = useTimelineQueryStore((state) => state.ageInYears);
  const searchText = useTimelineQueryStore((state) => normalizeSearchText(state.searchText ?? ''));

  return useMemo(
    () => ({ childId, filter, searchText, range: getDateRange(birthDate, ageInYears) }),
    [childId, birthDate, filter, ageInYears, searchText],
  );
}

function getDateRange(birthDate, ageInYears) {
  if (ageInYears === null) return null;
  const range = getAgeYearRange(birthDate, getBirthday(birthDate, ageInYears));
  return includeDatesBeforeBirth(range, birthDate);
}
