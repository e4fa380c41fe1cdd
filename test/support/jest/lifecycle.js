import { format } from 'node:util';
import { i18n } from '../../../src/i18n/index.js';
import { runCleanups } from '../cleanup.js';

const reportedErrors = [];

// i18next would otherwise show the placeholder to the user.
i18n.options.missingInterpolationHandler = (text, [placeholder]) => {
  reportedErrors.push(new Error(`${placeholder} has no value in "${text}"`));
};

beforeEach(() => {
  for (const level of ['error', 'warn']) {
    console[level] = (...values) => {
      reportedErrors.push(new Error(`console.${level} was called: ${format(...values)}`));
    };
  }
});

afterEach(async () => {
  await runCleanups();
  const [firstError] = reportedErrors.splice(0);
  if (firstError) throw firstError;
});
