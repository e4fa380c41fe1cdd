import { Platform } from 'react-native';
import { textModel } from '../../../src/adapters/textModel.js';

const mockModel = { isAvailable: jest.fn(() => true), generateText: jest.fn(async () => []) };

jest.mock('@react-native-ai/apple', () => ({
  get AppleFoundationModels() {
    const isIos = jest.requireActual('react-native').Platform.OS === 'ios';
    if (!isIos) throw new Error("'NativeAppleLLM' could not be found");
    return mockModel;
  },
}));

const REQUEST = { instructions: 'Write a title.', prompt: 'Mira, 3 months', maxTokens: 30 };

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('the model is unavailable on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await textModel.isAvailable()).toBe(false);
});

test.each([true, false])('isAvailable returns %p when iOS reports it', async (isAvailable) => {
  mockModel.isAvailable.mockReturnValueOnce(isAvailable);

  expect(await textModel.isAvailable()).toBe(isAvailable);
});

test('generateText sends the prompt as the last message', async () => {
  await textModel.generateText(REQUEST);

  expect(mockModel.generateText).toHaveBeenLastCalledWith(
    [
      { role: 'system', content: 'Write a title.' },
      { role: 'user', content: 'Mira, 3 months' },
    ],
    { maxTokens: 30 },
  );
});

test('generateText returns the text of the response', async () => {
  mockModel.generateText.mockResolvedValueOnce([{ type: 'text', text: 'Three months old' }]);

  expect(await textModel.generateText(REQUEST)).toBe('Three months old');
});

test('generateText rejects when the model is unavailable', async () => {
  mockModel.isAvailable.mockReturnValueOnce(false);

  await expect(textModel.generateText(REQUEST)).rejects.toThrow('unavailable');
});
