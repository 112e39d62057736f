import { setTimeout as pause } from 'node:timers/promises';
import { Builder } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import { DriverService } from 'selenium-webdriver/remote';
import { test as base, expect } from '../testing';
import { signalTo } from './signal';

/** The app takes a second press of one spot within 400 ms for half of a double tap. */
const BETWEEN_PRESSES_MS = 450;
const CONTROLS = ':is(button, [role=button], [role=tab], [role=radio]):not([aria-disabled=true])';

/** Runs in the page: what a screen reader can reach, each with its name. */
function inReach(selector) {
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  return [...top.querySelectorAll(selector)]
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => [element.ariaLabel ?? element.innerText.replace(/\s+/g, ' ').trim(), element]);
}

function handOn(driver, signal) {
  /** Waits until one of `selector` has this name, and `act` works on it. */
  async function use(selector, name, act) {
    let result;
    await expect(async () => {
      const all = await driver.executeScript(inReach, selector);
      const found = all.find(([text]) => (typeof name === 'string' ? text === name : name.test(text)));
      if (!found) throw new Error(`No ${name} among: ${all.map(([text]) => text).join(' | ')}`);
      result = await act(found[1], found[0]);
    }).toPass();
    return result;
  }

  return {
    setOffline: signal.setOffline,
    see: (name, selector = 'span, h1, h2, h3') => use(selector, name, (_element, text) => text),
    type: (name, text) =>
      use('input, textarea', name, async (field) => {
        await field.clear();
        await field.sendKeys(text);
      }),
    paste: (name, text) =>
      use('textarea', name, (field) =>
        driver.executeScript(
          'arguments[0].focus(); document.execCommand("insertText", false, arguments[1])',
          field,
          text,
        ),
      ),
    async press(name) {
      await use(CONTROLS, name, (control) => control.click());
      await pause(BETWEEN_PRESSES_MS);
    },
    installed: () =>
      expect
        .poll(() => driver.executeScript('return navigator.serviceWorker.controller !== null'))
        .toBe(true),
    /** Closes the app's tab and opens another. A driven WebKit keeps no storage once it has quit. */
    async restart() {
      const closing = await driver.getWindowHandle();
      await driver.switchTo().newWindow('tab');
      const opened = await driver.getWindowHandle();
      await driver.switchTo().window(closing);
      await driver.close();
      await driver.switchTo().window(opened);
      await driver.get(signal.url);
    },
  };
}

export const test = base.extend({
  /** A WebKit of its own at a phone's size, opened at `path`. */
  phone: async ({ server }, use) => {
    const endings = [];
    await use(async (path = '/') => {
      const port = await findFreePort('127.0.0.1');
      const args = ['--host=127.0.0.1', `--port=${port}`];
      const service = new DriverService('WebKitWebDriver', { hostname: '127.0.0.1', port, args });
      const signal = await signalTo(server.url);
      endings.unshift(() => service.kill(), signal.close);
      const driver = await new Builder()
        .disableEnvironmentOverrides()
        .usingServer(await service.start())
        .withCapabilities({ browserName: 'MiniBrowser' })
        .build();
      endings.unshift(() => driver.quit());
      await driver.manage().window().setRect({ width: 390, height: 900 });
      await driver.get(signal.url + path);
      return handOn(driver, signal);
    });
    for (const end of endings) await end();
  },
});
