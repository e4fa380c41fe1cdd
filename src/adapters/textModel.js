import { Platform } from 'react-native';

// The package throws when it is imported on Android. The condition also keeps it out of that bundle.
function loadAppleModel() {
  return Platform.OS === 'ios' ? require('@react-native-ai/apple').AppleFoundationModels : null;
}

/** True on iOS 26 or later with Apple Intelligence turned on. */
async function isAvailable() {
  return loadAppleModel()?.isAvailable() ?? false;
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
