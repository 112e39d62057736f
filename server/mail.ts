import { Outage } from './errors';

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

export interface Mailer {
  /** Throws an `Outage` unless the mail server is ready for a message. */
  check: () => Promise<void>;
  /** Does not wait for the message to go. A failure is logged. */
  send: (address: string, subject: string, text: string) => void;
}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const TIMEOUT_MS = '10000';

/** A reset link is as good as a password, so it leaves this machine only under TLS. */
function withDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({
    [LOOPBACK.includes(url.hostname) ? 'ignoreTLS' : 'requireTLS']: 'true',
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  return url.href;
}

export async function createMailer(
  { smtpUrl, from }: MailSettings,
  log: (line: string) => void,
): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(withDefaults(smtpUrl));
  const report = (error: Error): void => log(`The mail server failed: ${error.message}`);
  return {
    async check() {
      await transport.verify().catch((cause: Error) => {
        report(cause);
        throw new Outage('This server cannot send e-mail just now. Try again later, or ask whoever runs it.');
      });
    },
    send(address, subject, text) {
      transport.sendMail({ from, to: { name: '', address }, subject, text }).catch(report);
    },
  };
}
