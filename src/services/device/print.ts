import { getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

// In points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const MARGIN = 30;
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'DO', 'GT', 'PA', 'VE'];

/** Opens the system's print dialog, which can also save a PDF. */
export async function print(markup: string): Promise<void> {
  // iOS lays the pages out first, with the size and margins given here. Android follows the dialog and the style.
  const margin = Platform.OS === 'ios' ? 0 : MARGIN;
  const style = `@page { margin: ${margin}pt } body { margin: 0; -webkit-text-size-adjust: none }`;
  await printAsync({
    html: `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>${style}</style>${markup}`,
    ...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4),
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  }).catch((cause: { code?: string }) => {
    const wasDismissed = cause.code === 'ERR_PRINT_INCOMPLETE';
    if (!wasDismissed) throw new Error('Printing did not start. Please try again.', { cause });
  });
}
