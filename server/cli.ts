import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { description, name, version } from '../package.json';
import { addOperatorCommands } from './commands';
import { readSettings } from './settings';

const SETTINGS_HELP = `
Settings, read from the environment:
  PORT             port to listen on (8080)
  HOST             address to listen on (127.0.0.1); 0.0.0.0 lets phones in
  DATA_DIR         folder of the SQLite database (./data)
  DATABASE_URL     PostgreSQL database to use instead
  PUBLIC_URL       address that invite and reset links point to
  SIGN_UP          open (the default), or invite for new accounts to need one
  SMTP_URL         your mail server, for “Forgot password”
  MAIL_FROM        sender of that mail
  OPERATOR_CONTACT whom users should ask for help
  TRUST_PROXY      addresses of your reverse proxies
  APPLE_CLIENT_ID  the iOS app's bundle id, for Apple sign-in
  APPLE_KEYS_URL   where Apple's signing keys are
  WEB_DIR          folder of the built web app`;

program.name(name).description(description).version(version).addHelpText('after', SETTINGS_HELP);
program.showHelpAfterError(`Run “${name} --help” for the commands.`);

program
  .command('serve', { isDefault: true })
  .description('serve the app and its API')
  .action(async () => {
    const settings = readSettings(process.env);
    const { serve } = await import('./serve');
    await serve({
      ...settings,
      webDir: settings.webDir ?? fileURLToPath(new URL('../web', import.meta.url)),
    });
  });

addOperatorCommands(program);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
