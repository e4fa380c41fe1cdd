// A row is [id, standardKey, typicalAgeMonthsFrom, typicalAgeMonthsTo]. Memories store the ID, so it
// must never change. docs/milestones.md gives the source of each range.

const DEVELOPMENT_ROWS = [
  ['78b24831-673e-489a-802a-565477b92ca9', 'firstSmile', 1, 4],
  ['47b0af0e-bec7-41fb-b38e-91758faea2f1', 'liftsHead', 1, 5],
  ['981b904e-2949-4bd2-9feb-f648d3e68bee', 'coos', 1, 6],
  ['d9eccc69-4fea-41f3-93dd-51936b8ae069', 'grasps', 2, 6],
  ['463a0452-abda-4de9-8ff0-5603ba1fec22', 'firstLaugh', 3, 8],
  ['6fb6de77-a3c0-42e3-ab9d-173da433410b', 'rollsOver', 3, 8],
  ['97dc8184-7008-4d92-9ac7-3409ba1afd25', 'sits', 3, 10],
  ['fb2c6159-d1b9-4ef7-83c1-230e168effb7', 'standsAssisted', 4, 12],
  ['e381f2f1-7184-45c2-9c7f-c268a830d57d', 'babbles', 5, 12],
  ['9390d675-c7f3-4187-ae97-52f62750cebb', 'crawls', 5, 14],
  ['da8b0ed6-f6b0-4b56-9ab0-b06500e5f3da', 'walksAssisted', 5, 14],
  ['a15373a1-5aee-429c-b986-8da98c268c20', 'firstTooth', 6, 12],
  ['831c1906-bcbe-4dff-af72-e6ffe4531ccd', 'standsAlone', 6, 17],
  ['4349a087-11d1-4d35-9270-423e20ed3cb2', 'waves', 8, 16],
  ['b9342fd6-f697-4dfe-9ff5-4e7df9dc4ae5', 'firstWord', 8, 18],
  ['0b32d3c2-32a0-4bfc-a5bc-0b700453cc89', 'firstSteps', 8, 18],
  ['ab9648cc-e16a-4417-8644-f8a7faa8b19a', 'scribbles', 12, 24],
  ['bf68851d-5120-4452-b7fb-8b7d81157a37', 'twoWords', 16, 30],
  ['874241c6-cf05-41fa-9f32-afc09deeb88d', 'runs', 16, 30],
  ['487fd36c-84ee-472e-ad22-b6349a0a81ca', 'jumps', 20, 36],
  ['43dfc789-a259-4f79-85c5-abd3b86ef3bf', 'saysName', 24, 47],
  ['48421145-e124-4d2a-802b-63548d9b9837', 'drawsPerson', 36, 59],
  ['38c0aaf5-bb72-4859-bc17-a81cb016d9ab', 'countsToTen', 36, 71],
  ['251f434a-be7b-47e3-aac3-3c7259accd15', 'losesTooth', 60, 95],
];

// A life event has no developmental norm. Its range only decides when it is suggested.
const LIFE_EVENT_ROWS = [
  ['4f7e1492-1c57-4eba-8240-5ffc3f4c5cc9', 'homecoming', 0, 3],
  ['2be3e94c-d2af-4453-beab-538e97872ce4', 'firstBath', 0, 3],
  ['804b8bff-93e0-49a3-9fdb-8a8aeb1efb28', 'firstOuting', 0, 3],
  ['6dd9895d-fab4-48cb-8034-5a014c9b8ba9', 'firstTaste', 4, 12],
  ['02c79ef0-1a93-4270-a083-859eab5f4322', 'firstHaircut', 9, 47],
  ['32df5350-21f9-4f41-a586-9b2e3049b5b3', 'firstBirthday', 11, 14],
  ['199c1bfd-9848-4ef5-9f97-1698bfee65e7', 'preschool', 12, 59],
  ['4e974ec8-d2ea-4ee6-9298-778c5357bf49', 'firstFriend', 24, 83],
  ['b3e2de6c-004b-45da-ad6a-4b62a8f797e0', 'ownOutfit', 24, 71],
  ['94e163ea-0ea1-4900-a104-d132c9f80162', 'writesName', 36, 95],
  ['143a2eba-56eb-4a71-b139-137abce126bf', 'ridesBike', 36, 119],
  ['9f20e8ab-b66b-49ea-95ee-5a10799c37d2', 'swims', 48, 131],
  ['fea897cb-c82b-4ad1-9254-410e63f4c8e8', 'school', 48, 95],
  ['ad7b305f-7936-4d25-a9f0-493eecc8cf7d', 'readsBook', 60, 143],
  ['b42b4c08-e883-4752-9896-722068ab188d', 'sleepover', 60, 155],
  ['fa649463-eb00-4c41-af2c-46577f5d4c42', 'performance', 60, 167],
  ['376f6e25-9f0a-4edf-95be-dc8426b5371d', 'ownMoney', 72, 155],
  ['ee72dfe4-fe5c-4255-b545-caacb091bb7a', 'ownKey', 96, 167],
  ['8bfb9859-2146-4643-bb98-4e5056449a67', 'firstCamp', 96, 191],
  ['4e861aa9-42bf-4676-a1fe-2c4e2f86292d', 'cooksMeal', 96, 203],
  ['01793fa2-b915-49a8-83b7-6523d09a5e89', 'firstConcert', 120, 227],
  ['52131ceb-4378-4176-945c-45e9914e6672', 'tripAlone', 132, 227],
  ['a0d41720-8f21-4f63-a4f9-1b8e255241b8', 'teenager', 155, 167],
  ['af3a77b4-4a6d-4d00-9004-2d8dc986d1c0', 'firstJob', 156, 227],
  ['2e4892d1-a6b4-4a89-92a1-7560db8cb9eb', 'upperSecondary', 168, 215],
  ['33049eda-0dbe-4f65-a285-b1e8027f95a1', 'drivingLesson', 180, 239],
  ['76b9f595-c8c9-46a2-a37f-c8fe14abbc39', 'graduation', 204, 239],
  ['b7af5e6d-f1d4-43f7-95a6-d9cc1ed19139', 'eighteenthBirthday', 215, 227],
];

/** The texts are translations under `standardMilestones.<standardKey>`. */
export const STANDARD_MILESTONES = [
  ...DEVELOPMENT_ROWS.map((row) => ({ ...decodeRow(row), isLifeEvent: false })),
  ...LIFE_EVENT_ROWS.map((row) => ({ ...decodeRow(row), isLifeEvent: true })),
];

function decodeRow([id, standardKey, typicalAgeMonthsFrom, typicalAgeMonthsTo]) {
  return { id, standardKey, typicalAgeMonthsFrom, typicalAgeMonthsTo, custom: false };
}
