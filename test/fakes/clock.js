/** Fixed at `now`. Without `now`, it follows the system clock until `setNow` is called. */
export function createFakeClock(now) {
  let fixedNow = now;
  const getNow = () => new Date(fixedNow ?? Date.now());
  return {
    getNow,
    setNow(value) {
      fixedNow = value;
    },
    advanceTime(durationMs) {
      fixedNow = getNow().getTime() + durationMs;
    },
  };
}
