import { format } from 'node:util';
import { runCleanups } from '../cleanup.js';

const consoleErrors = [];

beforeEach(() => {
  for (const level of ['error', 'warn']) {
    console[level] = (...values) => {
      consoleErrors.push(new Error(`console.${level} was called: ${format(...values)}`));
    };
  }
});

afterEach(async () => {
  await runCleanups();
  const [firstError] = consoleErrors.splice(0);
  if (firstError) throw firstError;
});
