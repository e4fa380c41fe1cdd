/**
 * Android loads a job's HTML as a base64 data URL, which its WebView drops above 20 MiB without an
 * error. The result is a blank PDF or no answer.
 */
export const MAX_PRINT_JOB_BYTES = 14_000_000;

export function countHtmlBytes(html) {
  return new TextEncoder().encode(html).length;
}

export function assertPrintJobSize(html) {
  const htmlBytes = countHtmlBytes(html);
  if (htmlBytes <= MAX_PRINT_JOB_BYTES) return;
  throw new RangeError(`htmlBytes ${htmlBytes} exceeds the maximum ${MAX_PRINT_JOB_BYTES}`);
}
