import { expect } from '@playwright/test';
import { button } from './phone';

const FIRST = 'Ana Ben Cal Dee Eli Fay Gus Hal Ivy Jo Kit Lou'.split(' ');
const LAST = 'Lee Cho Fox Orr Ray Poe Tan Day Kerr Moss Núñez O’Neil'.split(' ');

/** An outing's draw: 144 players, with their tees and foursomes. */
export const OUTING = [
  ['Foursome', 'First name', 'Last name', 'E-mail', 'Tees', 'Handicap Index'],
  ...LAST.flatMap((last) => FIRST.map((first) => [first, last])).map(([first, last], nth) => [
    Math.floor(nth / 4) + 1,
    first,
    last,
    `player${nth}@example.com`,
    nth % 3 ? 'White' : 'Red',
    ((nth * 37) % 300) / 10,
  ]),
];

export const asPasted = (rows) => rows.map((cells) => cells.join('\t')).join('\n');

export async function openFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Open an Excel or CSV file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Through the clipboard, into the field that has the focus. */
export async function paste(page, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

/** From a new account's Home, in five taps. */
export async function pasteIntoFirstTournament(page, text) {
  await button(page, 'New tournament').tap();
  await button(page, /Choose a course/).tap();
  await page.getByRole('searchbox').tap();
  await page.keyboard.type('alder');
  await button(page, /Alder Creek/).tap();
  await button(page, 'Paste list').tap();
  await expect(page.getByLabel('List of players')).toBeFocused();
  // As Excel on Windows ends its lines.
  await paste(page, text.replaceAll('\n', '\r\n'));
  await expect(page.getByLabel('List of players')).toHaveValue(text);
}
