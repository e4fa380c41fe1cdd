import { PREVIEW_URL } from './environment.js';

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundle() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro failed to build ${bundlePath}: ${body}`);
}
