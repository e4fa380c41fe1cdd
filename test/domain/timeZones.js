// The extreme offsets, a 45-minute offset, and zones whose clocks have skipped a midnight
// (São Paulo, 2018-11-04) or a whole day (Apia, 2011-12-30).
export const TIME_ZONES = [
  'UTC',
  'Europe/Stockholm',
  'America/New_York',
  'America/Sao_Paulo',
  'Asia/Kathmandu',
  'Pacific/Apia',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Sets the process's time zone until the end of the test. */
export function setTimeZone(testContext, timeZone) {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = timeZone;
  testContext.after(() => {
    process.env.TZ = originalTimeZone;
  });
}
