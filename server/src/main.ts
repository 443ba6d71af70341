#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../package.json';
import { serve } from './command/serve';
import { readSettings } from './settings';

program
  .name('landlord-tenant')
  .description('Rental records for landlords and tenants. Settings come from the environment.')
  .version(version);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .action(() => serve(readSettings(process.env)));

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
