import { render } from '@testing-library/react-native/pure';
import { createElement } from 'react';
import { setTimeout as sleep } from 'node:timers/promises';
import { nativePackages } from './native';
import { requestClassOf } from './native/networking';

/** One run of the app on a device, from its start until the system kills it. */
export class Launch {
  private life = new AbortController();
  private timers = new Set();
  private callsUnderWay = 0;
  signal = this.life.signal;
  tree;

  constructor(
    readonly device,
    startApp,
  ) {
    const timer =
      (start) =>
      (work, ms, ...values) => {
        if (this.signal.aborted) return undefined;
        const id = start(work, ms, ...values);
        this.timers.add(id);
        return id;
      };
    let Root;
    const packages = {
      ...nativePackages(this),
      expo: { registerRootComponent: (given) => (Root = given), isRunningInExpoGo: () => false },
    };
    startApp({
      require: (name) => (packages[name] ? packages[name] : jest.requireActual(name)),
      process: { env: { EXPO_PUBLIC_API_URL: device.defaultServer } },
      XMLHttpRequest: requestClassOf(this),
      setTimeout: timer(setTimeout),
      setInterval: timer(setInterval),
      requestAnimationFrame: timer(requestAnimationFrame),
    });
    this.tree = render(createElement(Root));
  }

  /** Listens to the device, as a native event emitter does. */
  on(event, listener) {
    this.device.on(event, listener);
    return { remove: () => void this.device.off(event, listener) };
  }

  /** Makes a native method. It runs on a later turn, so a kill loses the calls that are under way. */
  method =
    (work) =>
    async (...values) => {
      this.callsUnderWay++;
      await new Promise((resolve) => setImmediate(() => this.signal.aborted || resolve(null)));
      this.callsUnderWay--;
      return work(...values);
    };

  /** Lets the app draw and write, as it does between two touches. It does not wait for the network. */
  async rest() {
    do await sleep(5);
    while (this.callsUnderWay > 0 && !this.signal.aborted);
  }

  kill() {
    if (this.signal.aborted) return;
    this.life.abort();
    this.timers.forEach(clearTimeout);
    this.tree.unmount();
    this.device.removeAllListeners();
  }
}
