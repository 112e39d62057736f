import { expect } from '@playwright/test';

/** Expects the whole table, top to bottom, as a screen reader hears it. */
export async function expectLines(page, lines) {
  const rows = page.getByRole('button', { name: /, (handicap|no score yet|did not play|out$)/ });
  await expect(rows).toHaveCount(lines.length);
  for (const [nth, line] of lines.entries()) await expect(rows.nth(nth)).toHaveAccessibleName(line);
}

export const winners = (page) =>
  page.getByRole('group', { name: 'Result', exact: true }).getByRole('heading');

export const rankBy = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Gives the browser a share sheet, now and after a reload, and returns the list of what reaches it. */
export async function withShareSheet(page) {
  const shared = [];
  await page.exposeFunction('recordShare', (content) => void shared.push(content));
  const install = `
    navigator.canShare = () => true;
    navigator.share = ({ text, files }) => recordShare({ text, files: files?.map((file) => file.name) });
    undefined`;
  await page.addInitScript(install);
  await page.evaluate(install);
  return shared;
}
