import { getLocalDate } from '@minnebo/domain/calendarDate.js';

export function getToday({ clock }) {
  return getLocalDate(clock.getNow());
}

export function getTimestamp({ clock }) {
  return clock.getNow().toISOString();
}
