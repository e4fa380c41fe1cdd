import { addDays, getLocalDate, parseLocalDateTime } from '@minnebo/domain/calendarDate.js';
import { useEffect, useMemo, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect.js';
import { useServiceContext } from './useServiceContext.js';

/** Returns the device's local date. It is read again at midnight and on foreground. */
export function useToday() {
  const { clock } = useServiceContext();
  const [now, setNow] = useState(() => clock.getNow());
  const today = useMemo(() => getLocalDate(now), [now]);

  useForegroundEffect(() => setNow(clock.getNow()));
  useEffect(() => {
    const delayMs = parseLocalDateTime(`${addDays(today, 1)}T00:00:00`) - now;
    const timerId = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timerId);
  }, [clock, now, today]);

  return today;
}
