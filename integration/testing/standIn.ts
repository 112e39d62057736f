const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** The line from one phone to the real routes, with a switch for each way that it can go wrong. */
export class StandIn {
  offline = false;
  /** Milliseconds added to each request. One that takes longer than its time-out is never delivered. */
  slow = 0;
  /** Answers every change with a 409 carrying this message. */
  conflict: string | null = null;
  /** The server does the work, but the phone never hears. */
  loseReplies = false;
  wifiLoginPage = false;
  /** Given a request, may return `{ status, body }` to answer in the server's place. */
  intercept = null;
  /** Runs after the server has answered and before the phone hears. */
  beforeReply = null;
  requests = [];

  constructor(public server) {}

  deliver(request) {
    return this.server.app.inject(request);
  }

  /** For axios. */
  adapter = (config) => {
    let timer;
    const gaveUp = new Promise((_, reject) => {
      const giveUp = () => reject(new Error('Timed out'));
      config.signal?.addEventListener('abort', giveUp);
      if (config.timeout) timer = setTimeout(giveUp, config.timeout);
    });
    return Promise.race([this.carry(config, gaveUp), gaveUp]).finally(() => clearTimeout(timer));
  };

  private async carry(config, gaveUp) {
    const query = new URLSearchParams(Object.entries(config.params ?? {}).filter(([, value]) => value));
    const request = {
      method: config.method.toUpperCase(),
      url: config.url + (query.size > 0 ? `?${query}` : ''),
      headers: config.headers.toJSON(),
      payload: typeof config.data === 'object' ? Buffer.from(config.data) : config.data,
    };
    if (this.offline) throw new Error('Network Error');
    this.requests.push(request);
    if (this.slow > 0) await (this.slow === Infinity ? gaveUp : Promise.race([pause(this.slow), gaveUp]));
    const reply = (status, data) => ({ status, data, headers: {}, config });
    if (this.wifiLoginPage) return reply(200, '<html><h1>Clubhouse wifi</h1></html>');
    if (this.conflict && request.method === 'POST')
      return reply(409, { code: 'wrong_state', message: this.conflict });
    const intercepted = this.intercept?.(request);
    if (intercepted) return reply(intercepted.status, intercepted.body);

    const { statusCode, body } = await this.deliver(request);
    const { beforeReply, loseReplies } = this;
    this.beforeReply = null;
    await beforeReply?.();
    if (loseReplies) throw new Error('Network Error');
    return reply(statusCode, body);
  }
}
