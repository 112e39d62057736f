import { test as base, expect, type Page } from '@playwright/test';
import { signIn } from './phone';
import { seeder } from './seed';
import { startServer } from './server';

interface Fixtures {
  server: Awaited<ReturnType<typeof startServer>>;
  seed: ReturnType<typeof seeder>;
  /** A browser profile of its own, opened at `path` and signed in as `user`, if one is given. */
  phone: (user?, path?: string, options?) => Promise<Page>;
}

/** Chromium logs every request that fails, which offline tests cause on purpose. */
const FAILED_REQUEST = /^Failed to load resource/;

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, use) => {
    const server = await startServer();
    await use(server);
    await server.stop();
  },
  seed: ({ server }, use) => use(seeder(server.url)),
  phone: async ({ browser, server }, use) => {
    const profiles = [];
    const complaints = [];
    await use(async (user, path = '/', { pausable = false, ...options } = {}) => {
      const profile = await browser.newContext({ baseURL: server.url, ...options });
      profiles.push(profile);
      profile.on('weberror', (error) => complaints.push(error.error().stack));
      profile.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !FAILED_REQUEST.test(message.text())) complaints.push(message.text());
      });
      // A clock installed later could neither pause nor clear the timers already set.
      if (pausable) await profile.clock.install();
      const page = await profile.newPage();
      await page.goto(path);
      if (user) await signIn(page, user);
      return page;
    });
    for (const profile of profiles) await profile.close();
    expect(complaints, 'the browser console').toEqual([]);
  },
});

export { expect };
export { button, installed, shown, signIn, tab } from './phone';
export { guest, PAR, PASSWORD, STROKE_INDEX } from './seed';
