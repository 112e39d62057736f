import { type Command, InvalidArgumentError, Option } from 'commander';
import type { Db } from '../db/tables';
import { readSettings } from '../settings';
import type { ReadingOptions } from './forecasts/read';

// Each command loads its code when it runs, so that the server starts without it.
async function report(work: (db: Db) => Promise<string>): Promise<void> {
  const { withExistingDatabase } = await import('./opening');
  console.log(await withExistingDatabase(readSettings(process.env), work));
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
    .action(async (email: string) => {
      const { resetPassword } = await import('./resetPassword');
      await report((db) => resetPassword(db, email));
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
      await report((db) => loadForecasts(db, file, options));
    });
}
