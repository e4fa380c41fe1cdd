import { getBirthday } from '@minnebo/domain/age.js';
import { getAgeYearRange } from '@minnebo/domain/recapPeriod.js';
import { normalizeSearchText } from '@minnebo/domain/text.js';
import { useMemo } from 'react';
import { useTimelineQueryStore } from '../store/timelineQuery.js';

/** Returns the `useTimeline` query for the user's choices. Its identity changes only with its content. */
export function useTimelineQuery({ id: childId, birthDate }) {
  const { filter, ageInYears, searchText: typedText } = useTimelineQueryStore();
  const searchText = normalizeSearchText(typedText ?? '');

  return useMemo(() => {
    const range =
      ageInYears === null ? null : getAgeYearRange(birthDate, getBirthday(birthDate, ageInYears));
    return { childId, filter, searchText, range };
  }, [childId, birthDate, filter, ageInYears, searchText]);
}
