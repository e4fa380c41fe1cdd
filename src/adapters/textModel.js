import { Platform } from 'react-native';

// The package has no Android module, and throws there when it is imported.
function loadAppleModel() {
  return require('@react-native-ai/apple').AppleFoundationModels;
}

/** True on iOS 26 or later with Apple Intelligence turned on. */
async function isAvailable() {
  return Platform.OS === 'ios' && loadAppleModel().isAvailable();
}

async function generateText({ instructions, prompt, maxTokens }) {
  if (!(await isAvailable())) throw new Error('textModel is unavailable on this device');
  const messages = [
    { role: 'system', content: instructions },
    { role: 'user', content: prompt },
  ];
  const parts = await loadAppleModel().generateText(messages, { maxTokens });
  return parts
    .filter((part) => part.type === 'text')
    .map((part) => part.text)
    .join('');
}

export const textModel = { isAvailable, generateText };
