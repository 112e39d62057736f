import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const ACCOUNT = { username: 'golf@example.com', password: 'p#ss/word' };

/** A real SMTP server on loopback, which wants a password and keeps what it is sent. */
export async function startInbox() {
  const messages = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, done) {
      const isRight = username === ACCOUNT.username && password === ACCOUNT.password;
      done(isRight ? null : new Error('Wrong password'), { user: username });
    },
    async onData(stream, { envelope }, done) {
      const message = await PostalMime.parse(await buffer(stream));
      messages.push({ ...message, recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
      arrivals.emit('message');
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const login = [ACCOUNT.username, ACCOUNT.password].map(encodeURIComponent).join(':');

  return {
    smtpUrl: `smtp://${login}@127.0.0.1:${smtp.server.address().port}`,
    /** Takes the next message, with the link that it holds. */
    async next() {
      if (messages.length === 0) await once(arrivals, 'message');
      const message = messages.shift();
      return { ...message, link: /^http\S+/m.exec(message.text)[0] };
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
