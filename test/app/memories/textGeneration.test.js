import { generateText } from '../../../src/services/common/textGeneration.js';
import { createFakeLogger } from '../../fakes/logger.js';
import { createFakeTextModel } from '../../fakes/textModel.js';

function requestText(textModel) {
  const context = { textModel, logger: createFakeLogger() };
  return generateText(context, { prompt: 'Child: Mira.' }, { maxLength: 30, timeoutMs: 50 });
}

test('removes the quotation marks and spaces around an answer', async () => {
  const textModel = createFakeTextModel();
  textModel.setAnswer(' “A summer day”\n');

  expect(await requestText(textModel)).toBe('A summer day');
});

test.each([
  ['is unavailable', (textModel) => textModel.setUnavailable()],
  ['does not answer', (textModel) => textModel.holdAnswer()],
  ['rejects the request', (textModel) => textModel.refuseRequests()],
  ['refuses in English', (textModel) => textModel.setAnswer('I’m sorry, I can’t do that.')],
  ['refuses in Swedish', (textModel) => textModel.setAnswer('Tyvärr kan jag inte det.')],
  ['answers with spaces', (textModel) => textModel.setAnswer('  ')],
  ['exceeds maxLength', (textModel) => textModel.setAnswer('a'.repeat(31))],
])('returns null when the model %s', async (description, configureModel) => {
  const textModel = createFakeTextModel();
  configureModel(textModel);

  expect(await requestText(textModel)).toBeNull();
});
