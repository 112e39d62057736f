const ID = 'printout';
const STYLE = `
  @page { margin: 30pt }
  @media screen { #${ID} { display: none } }
  @media print {
    html, body { overflow: visible !important; background: none !important; color-scheme: light; white-space: normal }
    body > :not(#${ID}) { display: none !important }
  }`;

const clear = (): void => document.getElementById(ID)?.remove();

/** The sheet stands in for the page on paper, since some phones' browsers cannot print a frame. */
export async function print(markup: string): Promise<void> {
  clear();
  const sheet = Object.assign(document.createElement('div'), {
    id: ID,
    innerHTML: `<style>${STYLE}</style>`,
  });
  sheet.attachShadow({ mode: 'open' }).innerHTML = markup;
  document.body.append(sheet);
  // A phone's browser returns, and says that it has printed, while its dialog is still open.
  addEventListener('pointerdown', clear, { once: true, capture: true });
  window.print();
}
