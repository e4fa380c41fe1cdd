import { Platform } from 'react-native';

// The package has no Android module, and throws there when it is imported.
async function loadAppleModel() {
  const { AppleFoundationModels } = await import('@react-native-ai/apple');
  return AppleFoundationModels;
}

/** True on iOS 26 or later with Apple Intelligence turned on. */
async function isAvailable() {
  if (Platform.OS !== 'ios') return false;
  const model = await loadAppleModel();
  return model.isAvailable();
}

async function generateText({ instructions, prompt, maxTokens }) {
  if (!(await isAvailable())) throw new Error('textModel is unavailable on this device');
  const model = await loadAppleModel();
  const messages = [
    { role: 'system', content: instructions },
    { role: 'user', content: prompt },
  ];
  const parts = await model.generateText(messages, { maxTokens });
  return parts
    .filter((part) => part.type === 'text')
    .map((part) => part.text)
    .join('');
}

export const textModel = { isAvailable, generateText };
