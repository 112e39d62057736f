import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as v from 'valibot';
import type { DatabaseLocation } from './db/open';
import type { MailSettings } from './mail';
import { type PhoneSettings, phoneSettings, phoneVariables } from './phoneSettings';
import { list, webAddress } from './settingKinds';

export interface Settings extends DatabaseLocation, PhoneSettings {
  port: number;
  host: string;
  webDir?: string;
  publicUrl?: string;
  /** The addresses of the proxies whose X-Forwarded headers are believed. */
  trustProxy?: string[];
  inviteOnly: boolean;
  operatorContact?: string;
  mail?: MailSettings;
}

const isProxy = (text: string): boolean =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(text) || isIP(text.replace(/\/\d{1,3}$/, '')) > 0;

const PORT_MESSAGE = 'must be a whole number from 0 to 65535.';
const PUBLIC_URL_MESSAGE = 'must be an address without a path, such as https://golf.example.com.';

const environmentSchema = v.object({
  PORT: v.optional(
    v.pipe(v.string(), v.digits(PORT_MESSAGE), v.transform(Number), v.maxValue(65535, PORT_MESSAGE)),
    '8080',
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATA_DIR: v.optional(v.string(), 'data'),
  DATABASE_URL: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database.'),
    ),
  ),
  WEB_DIR: v.optional(v.string()),
  PUBLIC_URL: v.optional(
    v.pipe(
      webAddress(PUBLIC_URL_MESSAGE),
      v.check((url) => url.href === `${url.origin}/`, PUBLIC_URL_MESSAGE),
    ),
  ),
  TRUST_PROXY: v.optional(
    v.pipe(list, v.everyItem(isProxy, 'must list your proxies’ addresses, such as 127.0.0.1 or 10.0.0.0/8.')),
  ),
  SIGN_UP: v.optional(
    v.pipe(v.string(), v.toLowerCase(), v.picklist(['open', 'invite'], 'must be “open” or “invite”.')),
    'open',
  ),
  OPERATOR_CONTACT: v.optional(v.string()),
  SMTP_URL: v.optional(
    v.pipe(
      v.string(),
      v.check(
        (text) => /^smtps?:\/\/[^/#]+\/?(\?.*)?$/.test(text) && URL.canParse(text),
        'must look like smtps://user:password@mail.example.com, with signs such as # and / percent-encoded.',
      ),
    ),
  ),
  MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'must be an e-mail address.'))),
  ...phoneVariables.entries,
});

function mailSettings({
  SMTP_URL,
  MAIL_FROM,
  PUBLIC_URL,
}: v.InferOutput<typeof environmentSchema>): MailSettings | undefined {
  if (!SMTP_URL) return undefined;
  if (!PUBLIC_URL) throw new Error('PUBLIC_URL must be set with SMTP_URL, since mailed links point to it.');
  return { smtpUrl: SMTP_URL, from: MAIL_FROM ?? `Golf Tournament Tracker <golf@${PUBLIC_URL.hostname}>` };
}

/** An empty variable counts as unset. An error names the variable, but not its value, which may be secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = v.safeParse(environmentSchema, Object.fromEntries(given), { abortPipeEarly: true });
  if (!parsed.success) {
    throw new Error(parsed.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('\n'));
  }
  const env = parsed.output;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    webDir: env.WEB_DIR && resolve(env.WEB_DIR),
    publicUrl: env.PUBLIC_URL?.origin,
    trustProxy: env.TRUST_PROXY,
    inviteOnly: env.SIGN_UP === 'invite',
    operatorContact: env.OPERATOR_CONTACT,
    mail: mailSettings(env),
    ...phoneSettings(env),
  };
}
