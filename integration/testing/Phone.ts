import { randomUUID } from 'node:crypto';
import { roundData } from '@/presenters/roundData';
import { createApi } from '@/services/api/client';
import { LocalStore } from '@/services/store/LocalStore';
import { enter, fillPars } from '@/services/store/scoring';
import { exchange } from '@/services/sync/exchange';
import { MemoryStorage } from './memoryStorage';
import { StandIn } from './standIn';

/** Lets the writes that a tap started finish. */
export const settle = () => new Promise(setImmediate);

/** The app's real store, queue and exchange, on stand-in storage and a stand-in line to the real server. */
export class Phone {
  store: LocalStore;
  line: StandIn;
  /** Milliseconds that this phone's clock is ahead. */
  skew = 0;
  life = { writesLeft: Infinity };

  constructor(
    public server,
    public user,
    private options = {},
    public storage = new MemoryStorage(),
    public deviceId = (options.newId ?? randomUUID)().slice(0, 8),
  ) {
    this.line = new StandIn(server);
  }

  /** `options` may hold `newId`, and `shared` for a browser that can have several tabs. */
  static async signedIn(server, user, options = {}) {
    const phone = await new Phone(server, user, options).restart();
    await phone.sync();
    return phone;
  }

  /** Kills the app and opens it again from what is stored. */
  async restart() {
    await this.restartHurriedly();
    await this.store.refresh();
    return this;
  }

  /** As `restart`, but it stops at the first screen, before past rounds are read. */
  async restartHurriedly() {
    this.life.writesLeft = 0;
    this.life = { writesLeft: Infinity };
    const device = {
      id: this.deviceId,
      storage: this.storage.open(this.life, this.options),
      newId: this.options.newId ?? randomUUID,
      now: () => (this.server.clock?.now ?? Date.now()) + this.skew,
    };
    this.store = await LocalStore.open(device, this.user.profile);
  }

  newTab() {
    return new Phone(this.server, this.user, this.options, this.storage, this.deviceId).restart();
  }

  get api() {
    return createApi({ adapter: this.line.adapter }, this.user.token);
  }

  sync() {
    return exchange({ store: this.store, api: this.api });
  }

  /** Resolves to whether it worked. */
  trySync() {
    return this.sync().then(
      () => true,
      () => false,
    );
  }

  get queue() {
    return this.store.state.getState().queue;
  }

  get refusals() {
    return this.queue.flatMap(({ refusal }) => refusal?.message ?? []);
  }

  round({ id }) {
    return roundData(this.store.view, id);
  }

  strokes(round, player, hole) {
    return this.round(round).scores.strokes[player.playerKey ?? player.id]?.[hole - 1] || null;
  }

  score(round, player, hole, strokes) {
    enter(this.store, round.id, { playerKey: player.playerKey ?? player.id, hole, strokes });
  }

  parForTheRest(round, players, hole) {
    const keys = players.map((player) => player.playerKey ?? player.id);
    fillPars(this.store, round.id, keys, hole);
  }
}
