#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../package.json';
import { runBackup, runRestore } from './command/backups';
import { runPasswordReset } from './command/reset-password';
import { serve } from './command/serve';
import { readSettings } from './settings';

program
  .name('landlord-tenant')
  .description('Rental records for landlords and tenants. Settings come from the environment.')
  .version(version)
  .showHelpAfterError('Run landlord-tenant --help for the commands.');

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .action(() => serve(readSettings(process.env)));

program
  .command('backup')
  .description('copy the database and the files, also while the server runs')
  .argument('<folder>', 'a new folder for the copy')
  .action((folder: string) => runBackup(readSettings(process.env), folder));

program
  .command('restore')
  .description('copy a backup into DATA_DIR, which must hold no records')
  .argument('<folder>', 'a folder made by backup')
  .action((folder: string) => runRestore(readSettings(process.env), folder));

program
  .command('reset-password')
  .description('read a new password from standard input, and sign the account out everywhere')
  .argument('<email>', "the account's email")
  .action((email: string) => runPasswordReset(readSettings(process.env), email));

// Tenants' records are for no other user of the machine to read.
process.umask(0o077);

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
