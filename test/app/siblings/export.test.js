import { deleteChild } from '../../../src/services/children/childDeletion.js';
import {
  exportArchive,
  HTML_OPTIONS,
  readExportedFiles,
  restoreArchive,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import {
  addLinkedMemories,
  createDeviceWithSiblings,
  listMemories,
} from '../../support/features/siblings.js';
import { countMediaFiles } from '../../support/storage.js';

let phone;
let sibling;
let memory;

beforeEach(async () => {
  const scenario = await createDeviceWithSiblings();
  ({ phone, sibling } = scenario);
  [memory] = await addLinkedMemories(scenario, { kind: 'photo' });
});

test.each([{ format: 'json' }, HTML_OPTIONS])(
  'a $format export holds a linked photo and its thumbnail once',
  async (options) => {
    const paths = Object.keys(await readExportedFiles(phone, options));

    expect(paths.filter((path) => path.endsWith('.jpg'))).toHaveLength(2);
  },
);

test('a new phone stores the files of restored linked memories once', async () => {
  const newPhone = await restoreOnNewPhone(await exportArchive(phone));

  expect(await countMediaFiles(newPhone)).toBe(2);
});

test('a restored memory uses the files of its stored linked memory', async () => {
  const archiveUri = await exportArchive(phone);
  await deleteChild(phone.context, { id: sibling.id, confirmationText: 'Leo' });

  await restoreArchive(phone, archiveUri);

  const [{ localPath, thumbnailPath }] = memory.media;
  expect(await listMemories(phone, sibling)).toMatchObject([
    { media: [{ localPath, thumbnailPath }] },
  ]);
});
