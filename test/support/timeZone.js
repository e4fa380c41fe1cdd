import { registerCleanup } from './cleanup.js';

const { DateTimeFormat } = Intl;

/** Changes the zone as in Hermes: a new `Intl.DateTimeFormat` follows, and `Date` does not. */
export function setPhoneTimeZone(timeZone) {
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locales, options) => new DateTimeFormat(locales, { timeZone, ...options }),
    );
  registerCleanup(() => spy.mockRestore());
}
