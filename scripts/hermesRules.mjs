// The tests run on Node and in browsers, so only these rules notice what a phone's JavaScript engine lacks.
// They follow Hermes's NativeFunctions.def and doc/IntlAPIs.md, at the tag in react-native/sdks/.hermesv1version.
import es from 'eslint-plugin-es-x';

const editions = ['es2024', 'es2025', 'esnext'];
const intlEditions = ['es2018', 'es2020', 'es2021', 'es2022', 'es2023', 'es2025', 'esnext'];
const newIn = (edition) => es.configs[`flat/no-new-in-${edition}`].rules;
const lacking = (selector, message) => ({ selector, message });

export const afterEs2023 = Object.assign({}, ...editions.map(newIn));

export const hermesRules = {
  plugins: { 'es-x': es },
  rules: {
    ...afterEs2023,
    ...Object.assign({}, ...intlEditions.map((year) => newIn(`${year}-intl-api`))),
    'es-x/no-array-prototype-tosorted': ['error', { aggressive: true }],
    'es-x/no-intl-numberformat-prototype-formattoparts': ['error', { aggressive: true }],
    'es-x/no-intl-datetimeformat-prototype-formatrange': ['error', { aggressive: true }],
    'no-restricted-globals': [
      'error',
      ...['Atomics', 'Buffer', 'crypto', 'FinalizationRegistry', 'SharedArrayBuffer'].map((name) => ({
        name,
        message: 'A phone does not have it.',
      })),
    ],
    'no-restricted-syntax': [
      'error',
      lacking(
        'MemberExpression:matches([object.callee.property.name="matchAll"], ' +
          '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0])' +
          ':not([property.name=/^(next|then|catch|finally)$/])',
        'Hermes has no iterator helpers. Spread it into an array first.',
      ),
      lacking(
        'NewExpression[callee.name="TextDecoder"][arguments.length>0]:not([arguments.0.value=/^utf-?8$/i])',
        'A phone’s TextDecoder reads only UTF-8.',
      ),
      lacking(
        ':matches([callee.object.name="Intl"], [callee.property.name=/^toLocale/]) > ObjectExpression > ' +
          'Property[key.name=/^(notation|compactDisplay|signDisplay|numberingSystem|dayPeriod|fractionalSecondDigits)$/]',
        'Hermes ignores this option on iOS or on Android.',
      ),
    ],
  },
};
