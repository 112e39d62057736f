import { darkPalette, lightPalette } from './palette';

// WCAG 2 relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const inks = ['onSurface', 'onSurfaceVariant', 'faint', 'primary', 'fairway', 'underPar', 'error'];
const grounds = ['background', 'surface', 'surfaceVariant', 'highlight'];
const textPairs = [
  ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
  ['onPrimary', 'primary'],
  ['onFairway', 'fairway'],
  ['onChip', 'chip'],
  ['onFeature', 'feature'],
  ['onFeatureVariant', 'feature'],
  ['onWinner', 'winner'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['onPending', 'pending'],
  ['onNearHill', 'nearHill'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

test('black on white measures 21:1', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  test.each(textPairs)('%s on %s reads at 4.5:1 or more', (ink, ground) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('a field outline on %s shows at 3:1 or more', (ground) => {
    expect(contrast(palette.outline, palette[ground])).toBeGreaterThanOrEqual(3);
  });
});
