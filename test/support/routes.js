import { readdirSync } from 'node:fs';

/** Returns the path of every screen in app/, such as `/memory/[id]`. */
export function listRoutePaths() {
  return readdirSync('app', { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('_layout.js'))
    .map((fileName) => `/${fileName.replace('(tabs)/', '').replace(/(\/?index)?\.js$/, '')}`);
}
