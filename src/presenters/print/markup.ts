import { lightPalette as ink } from '@/theme/palette';

export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | readonly Part[];

function markupOf(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return part || part === 0 ? String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`) : '';
}

/** Whatever is put into the template stays text, unless it was itself made by `markup`. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(literals.map((literal, nth) => literal + markupOf(parts[nth])).join(''));

// Nothing is wider than A4 or taller than Letter, and no meaning rests on a background, which printers leave out.
const STYLE = `
  .sheet { font: 10pt/1.25 Inter, system-ui, sans-serif; color: ${ink.onSurface}; white-space: normal; overflow-wrap: anywhere }
  h1, h2, p { margin: 0 }
  h1 { font-size: 18pt; color: ${ink.primary} }
  h2 { font-size: 13pt; color: ${ink.primary}; break-after: avoid }
  small { font-size: 8pt; font-weight: 400; color: ${ink.onSurfaceVariant} }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  tr { break-inside: avoid }
  section { margin-top: 6mm }
  .list th, .list td { padding: 1.4mm 1.5mm; text-align: left; border-bottom: .5pt solid ${ink.outlineVariant} }
  .list thead th { border-bottom: 1.2pt solid ${ink.primary} }
  .list .short, .list .figure { width: 1%; white-space: nowrap }
  .list .figure { text-align: right; padding-left: 5mm }
  .card { box-sizing: border-box; min-height: 120mm; margin: 0; padding: 4mm .5mm; break-inside: avoid; border-bottom: .5pt dashed ${ink.outline} }
  .card header { display: flex; align-items: center; gap: 3mm; margin-bottom: 2mm }
  .card header div { flex: 1 }
  .card header > p { width: 32mm; text-align: right }
  .card svg { width: 32mm; height: 32mm }
  .card table { table-layout: fixed; margin-bottom: 1.5mm; font-size: 8.5pt; text-align: center }
  .card th, .card td { padding: .4mm 0; border: .6pt solid ${ink.outline} }
  .card tr > :first-child { width: 36mm; padding: .4mm 1.2mm; text-align: left }
  .card .total { width: 8mm; border-inline: 1.2pt solid ${ink.onSurface} }
  .card tbody td { height: 10mm; padding: 0 .4mm; vertical-align: top; text-align: right; line-height: 1; font-weight: 700 }
  .card footer { display: flex; gap: 10mm; margin-top: 8mm }
  .card footer small { flex: 1; border-top: .6pt solid ${ink.outline} }
`;

/** The markup that `print` takes. */
export function printout(title: string, content: Html): string {
  return markup`<title>${title}</title><style>${new Html(STYLE)}</style><div class="sheet">${content}</div>`
    .markup;
}
