import AxeBuilder from '@axe-core/playwright';

/** Runs in the page. A screen beneath the front one, or behind a sheet, is left to its own visit. */
function pageFaults() {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const inSight = (selector) =>
    [...front.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent;

  const small = inSight(
    'button, a, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]',
  )
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map((control) => `Under 44×44: ${nameOf(control)}`);

  function sticksOut(element) {
    const parent = element.parentElement;
    if (getComputedStyle(parent).overflowX === 'auto') return false;
    const [inner, outer] = [element.getBoundingClientRect(), parent.getBoundingClientRect()];
    return inner.left < outer.left - 1 || inner.right > outer.right + 1;
  }
  const spilling = inSight('span, h1, h2, h3, button, input, textarea').filter(sticksOut);
  const wide = document.documentElement.scrollWidth > innerWidth ? ['The page scrolls sideways'] : [];
  const loose = inSight('[type=password]:not(form *)').map((field) => `In no form: ${nameOf(field)}`);
  return [
    ...small,
    ...loose,
    ...spilling.map((element) => `Wider than its box: ${nameOf(element)}`),
    ...wide,
  ];
}

/** What is wrong with the view in front. Among axe's rules are contrast, and a name for every control. */
export async function faultsOf(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...serious.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`)),
    ...(await page.evaluate(pageFaults)),
  ];
}
