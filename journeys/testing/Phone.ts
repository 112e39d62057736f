import { act } from '@testing-library/react-native/pure';
import { setTimeout as sleep } from 'node:timers/promises';
import { Platform } from 'react-native';
import { PASSWORD } from '../../e2e/testing/seed';
import { Launch } from './Launch';
import { hasWords, isField, isPressable, nameOf, roleOf, viewsInReach } from './views';

const PATIENCE_MS = 20_000;

/** Tries `check` until it stops throwing, and gives what it returns. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (let pause = 10; ; pause = Math.min(pause * 2, 200)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await sleep(pause);
  }
}

const linkTo = (address) => (address?.startsWith('/') ? `golftracker:/${address}` : address);

/** A phone in someone's hand. A name is a view's whole accessible name, or a pattern for it. */
export class Phone {
  private app: Launch;

  constructor(
    readonly device,
    private startApp,
  ) {}

  /** Kills the app if it is running, and starts it from its icon, or by a link or a path such as `/account`. */
  async restart(address?, appState = 'active') {
    this.kill();
    Object.assign(this.device, { launchLink: linkTo(address) ?? null, appState });
    this.app = new Launch(this.device, this.startApp);
    await this.app.rest();
  }

  kill() {
    this.app?.kill();
  }

  /** Follows a link or a path while the app is running. */
  open(address) {
    return this.happen(() => this.device.emit('url', { url: linkTo(address) }));
  }

  setOffline(offline) {
    return this.happen(() => this.device.change('online', !offline));
  }

  async setInPocket(away) {
    const states = Platform.OS === 'ios' ? ['inactive', 'background'] : ['background'];
    for (const state of away ? states : ['active'])
      await this.happen(() => this.device.change('appState', state));
  }

  /** Android's back button. */
  back() {
    return this.happen(() => this.device.listeners('hardwareBackPress').findLast((handler) => handler()));
  }

  /** Waits for an enabled control and presses it. Of several, it takes the last unless `nth` says which. */
  press(name, nth?) {
    const touch = { persist() {}, currentTarget: 1, nativeEvent: { pageX: 0, pageY: 0 } };
    return this.use(name, isPressable, nth, (props) => {
      if (props.onPress) return props.onPress(touch);
      props.onResponderGrant(touch);
      props.onResponderRelease(touch);
    });
  }

  /** Replaces the text of a field. */
  async type(name, text, nth?) {
    await this.use(name, isField, nth, (props) => props.onFocus?.({ nativeEvent: {} }));
    await this.use(name, isField, nth, (props) => props.onChangeText(text.slice(0, props.maxLength)));
  }

  /** Calls any other handler of a view, such as `onSubmitEditing` or `onBlur`. */
  fire(name, handler, event = { nativeEvent: {} }) {
    return this.use(
      name,
      ({ props }) => props[handler],
      -1,
      (props) => props[handler](event),
    );
  }

  /** Chooses a date or a time in the platform's own picker. */
  async pick(label, date) {
    if (Platform.OS === 'android') await this.press(new RegExp(`^${label}: `));
    else await this.see(label);
    await this.happen(() => this.device.emit('picked', date, label));
  }

  /** Holds a QR code before the camera, once that is open. */
  async scan(data) {
    await eventually(() => expect(this.device.listenerCount('barcode')).toBe(1));
    await this.happen(() =>
      this.device.emit('barcode', { type: 'qr', data, ...(Platform.OS === 'android' && { raw: data }) }),
    );
  }

  /** Taps one of `device.notices`, which starts the app if it is not running. */
  async tapNotice(request) {
    await this.happen(() => this.device.change('tappedNotice', { notification: { request } }));
    if (this.app.signal.aborted) await this.restart();
  }

  /** Fills in the sign-in screen, which must be showing. */
  async signIn({ email }) {
    await this.type('E-mail', email);
    await this.type('Password', PASSWORD);
    await this.press('Sign in');
    await this.see('Home');
    await this.loaded();
  }

  /** Waits for a screen that has its heading and no spinner. */
  loaded() {
    return eventually(() => {
      const roles = this.views().map(roleOf);
      if (!roles.includes('heading') || roles.includes('progressbar')) throw this.failure('Still loading');
    });
  }

  /** Waits until the server has taken every change. */
  synced() {
    return this.seeNo(/^(\d+ (pending|refused)|Not saved)$/);
  }

  /** Waits for a text or a named view, and gives its name with its props. */
  async see(name) {
    const view = await eventually(() => this.find(name, hasWords));
    return { ...view.props, name: nameOf(view) };
  }

  seeNo(name) {
    return eventually(() => expect(this.words(name)).toEqual([]));
  }

  /** The texts and names in reach at this moment, in order. */
  words(name: string | RegExp = /./) {
    const names = this.named(name, hasWords).map(nameOf);
    return names.filter((text, nth) => text !== names[nth - 1]);
  }

  views() {
    return viewsInReach(this.app.tree);
  }

  /** The navigator's name for the screen in front. */
  get screen() {
    const isInFront = ({ props }) => props.route && props.navigation?.isFocused();
    return this.app.tree.UNSAFE_root.findAll(isInFront, { deep: false })[0]?.props.route.name;
  }

  private named(name, isWanted) {
    const fits = (text) => (typeof name === 'string' ? text === name : name.test(text));
    return this.views().filter((view) => isWanted(view) && fits(nameOf(view)));
  }

  private find(name, isWanted, nth = -1) {
    const view = this.named(name, isWanted).at(nth);
    if (!view) throw this.failure(`Found no “${name}”`);
    return view;
  }

  private failure(what) {
    return new Error(`${what}. The phone shows:\n${this.words().join(' | ')}`);
  }

  private async use(name, isWanted, nth, touch) {
    const { props } = await eventually(() => this.find(name, isWanted, nth));
    await this.happen(() => touch(props));
  }

  private async happen(event) {
    act(() => void event());
    await this.app.rest();
  }
}
