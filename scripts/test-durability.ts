import { runTool } from './support/commands';

process.exitCode = await runTool('vitest', ['run', '--project=server', 'crashes', 'any-request'], {
  env: { TEST_KILLS: '100', TEST_REQUESTS: '500' },
});
