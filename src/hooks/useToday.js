import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect.js';
import { useJournal } from './useJournal.js';

/** Returns the device's local date. It is read again at midnight and on foreground. */
export function useToday() {
  const { clock } = useJournal();
  const [now, setNow] = useState(() => clock.getNow());

  useForegroundEffect(() => setNow(clock.getNow()));
  useEffect(() => {
    const delayMs = dayjs(now).add(1, 'day').startOf('day').diff(now);
    const timerId = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timerId);
  }, [clock, now]);

  return getLocalDate(now);
}
