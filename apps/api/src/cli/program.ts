import { Command } from 'commander';
import { requireEncryption } from '../config/encryption.ts';
import { readSettings, settingsHelp } from '../config/settings.ts';
import { version } from '../config/version.ts';
import { backUp } from './backup.ts';
import { move } from './move.ts';
import { showResetCode } from './reset-password.ts';
import { restore, showBackups } from './restore.ts';
import { serve } from './serve.ts';

const settings = () => readSettings(process.env);

export function createProgram(webRoot?: string): Command {
  const program = new Command('dogear')
    .description('The Dogear server: intake, medical records and placement for dog rescues.')
    .version(version)
    .addHelpText('afterAll', `\nSettings are environment variables:\n${settingsHelp()}`);

  program
    .command('serve')
    .description('serve the API and the web app, and back up every day')
    .action(() => {
      requireEncryption(settings());
      return serve(settings(), webRoot);
    });

  program
    .command('backup')
    .description('make and check a backup now; the server may keep running')
    .action(() => backUp(settings()));

  program
    .command('restore')
    .description('go back to a backup, keeping the present data aside; stop the server first')
    .argument('[name]', 'which backup (default: the newest)')
    .option('--list', 'only list the backups, newest first')
    .action((name: string | undefined, { list }: { list?: true }) =>
      list ? showBackups(settings()) : restore(settings(), name),
    );

  program
    .command('move')
    .description('copy what is in DATA_DIR to DATABASE_URL and MEDIA_BUCKET_URL')
    .action(() => move(settings()));

  program
    .command('reset-password')
    .description('make a one-time code with which someone sets a new password')
    .argument('<email>', "their account's email")
    .action((email: string) => showResetCode(settings(), email));

  return program;
}
