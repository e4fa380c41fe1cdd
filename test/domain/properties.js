import fc from 'fast-check';

/** Calendar dates from 2000 through 2060, which include the leap year 2000. */
export const calendarDateArbitrary = fc
  .integer({ min: 0, max: 22_280 })
  .map((dayCount) => new Date(Date.UTC(2000, 0, 1 + dayCount)).toISOString().slice(0, 10));

/** Takes the arguments of `fc.property`. The fixed seed makes every run test the same values. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 20240229, numRuns: 500 });
}
