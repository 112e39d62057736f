// The tests' browsers are new, so only these rules notice what Safari 16 lacks.
import es from 'eslint-plugin-es-x';
import { afterEs2023 } from './hermesRules.mjs';

const lacking = {
  AbortSignal: ['any'],
  URL: ['canParse', 'parse'],
  Response: ['json'],
  navigator: ['connection', 'userActivation', 'vibrate'],
};

export const safariRules = {
  plugins: { 'es-x': es },
  rules: {
    ...afterEs2023,
    // One of these stops its whole script from loading.
    'es-x/no-regexp-lookbehind-assertions': 'error',
    'no-restricted-properties': [
      'error',
      ...Object.entries(lacking).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message: 'Safari 16 does not have it.' })),
      ),
    ],
  },
};
