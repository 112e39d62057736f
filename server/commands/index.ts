import { type Command, InvalidArgumentError, Option } from 'commander';
import type { Context } from '../context';
import { readSettings } from '../settings';
import type { ReadingOptions } from './forecasts/read';

// Each command loads its code when it runs, so that the server starts without it.
async function report(work: (context: Context) => Promise<string>): Promise<void> {
  const { withExistingDatabase } = await import('./opening');
  const settings = readSettings(process.env);
  const { publicUrl } = settings;
  console.log(await withExistingDatabase(settings, (db) => work({ db, now: Date.now, publicUrl })));
}

function timeZone(name: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('Name a zone such as Europe/London, America/Denver or UTC.');
  }
}

export function addOperatorCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('copy the database to a new file, while the server runs')
    .action(async (file: string) => {
      const { backUp } = await import('./backup/backup');
      console.log(await backUp(readSettings(process.env), file));
    });

  program
    .command('restore <file>')
    .description('replace the database with a backup, keeping a copy of it')
    .action(async (file: string) => {
      const { restore } = await import('./backup/restore');
      console.log(await restore(readSettings(process.env), file));
    });

  program
    .command('reset-password <email>')
    .description('sign an account out everywhere and print a new password')
    .option('--link', 'change nothing yet, and print a link at which its owner chooses one')
    .action(async (email: string, { link }: { link?: true }) => {
      const { printResetLink, resetPassword } = await import('./accounts');
      await report((context) => (link ? printResetLink : resetPassword)(context, email));
    });

  program
    .command('accounts [words...]')
    .description('list accounts, or find them by name or e-mail address')
    .action(async (words: string[]) => {
      const { listAccounts } = await import('./accounts');
      await report((context) => listAccounts(context, words.join(' ')));
    });

  program
    .command('remove-account <email-or-id>')
    .description('delete an account, as its owner could')
    .option('--courses', 'also remove every course that it added')
    .action(async (account: string, { courses }: { courses?: true }) => {
      const { removeAccount } = await import('./accounts');
      await report((context) => removeAccount(context, account, courses));
    });

  program
    .command('courses <words...>')
    .description('find courses, with their ids and their authors’')
    .action(async (words: string[]) => {
      const { listCourses } = await import('./courses');
      await report((context) => listCourses(context, words.join(' ')));
    });

  program
    .command('remove-course <id>')
    .description('delete a course, as its author could')
    .action(async (id: string) => {
      const { removeCourse } = await import('./courses');
      await report((context) => removeCourse(context, id.trim().toLowerCase()));
    });

  program
    .command('forecasts <file.csv>')
    .description('load forecasts: course, time, temperature, rain chance, symbol')
    .option('--zone <zone>', 'time zone of times that name none, such as Europe/London', timeZone)
    .addOption(new Option('--dates <order>', 'how to read 01/02/2027').choices(['dmy', 'mdy']))
    .addOption(
      new Option('--rain <scale>', 'how to read a rain chance of 1').choices(['percent', 'fraction']),
    )
    .action(async (file: string, options: ReadingOptions) => {
      const { loadForecasts } = await import('./forecasts/load');
      await report(({ db }) => loadForecasts(db, file, options));
    });
}
