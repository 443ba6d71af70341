import { runTool } from './support/commands';
import { startPostgres } from './support/postgres';

const postgres = await startPostgres();
// Ctrl+C reaches the tests too, and their exit stops PostgreSQL.
process.on('SIGINT', () => undefined);
try {
  process.exitCode = await runTool(
    'vitest',
    ['run', '--project=server', ...process.argv.slice(2)],
    {
      env: { TEST_DATABASE_URL: postgres.url },
    }
  );
} finally {
  postgres.stop();
}
