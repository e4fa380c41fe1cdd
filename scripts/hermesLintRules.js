// The tests run in Node and Chromium, where all of these work, so only ESLint can report them.

const MISSING_API_MESSAGE = "The phones' runtime, Hermes, lacks this API.";
const LOCAL_TIME_MESSAGE =
  'In Hermes, Date keeps the time zone that the app started in. Use domain/calendarDate.js.';

const ITERATOR_METHOD = '/^(entries|keys|values|matchAll)$/';
const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take)$/';
// Matches `map.values().filter`, but not `Object.values(object).filter`, which is an array method.
const ITERATOR_HELPER_SELECTOR = [
  `MemberExpression[property.name=${ITERATOR_HELPER}]`,
  `[object.callee.property.name=${ITERATOR_METHOD}]`,
  "[object.callee.object.name!='Object']",
].join('');
const LOCAL_TIME_METHOD = '/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/';

export const hermesLintRules = {
  'no-restricted-globals': [
    'error',
    {
      globals: ['crypto', 'Iterator'].map((name) => ({ name, message: MISSING_API_MESSAGE })),
      checkGlobalObject: true,
    },
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'throwIfAborted' },
      { property: 'toArray' },
      { property: 'toSorted' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
    ].map((restriction) => ({ ...restriction, message: MISSING_API_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: ITERATOR_HELPER_SELECTOR, message: MISSING_API_MESSAGE },
    {
      selector: `MemberExpression[property.name=${LOCAL_TIME_METHOD}]`,
      message: LOCAL_TIME_MESSAGE,
    },
    { selector: "CallExpression[callee.name='dayjs']", message: LOCAL_TIME_MESSAGE },
    {
      selector: "NewExpression[callee.name='Date'][arguments.length>1]",
      message: LOCAL_TIME_MESSAGE,
    },
  ],
};
