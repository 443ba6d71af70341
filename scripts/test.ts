import { ROOT, run, runTool } from './support/commands';

process.exitCode =
  (await runTool('vitest', ['run'])) ||
  (await run('npm test --workspace mobile', [], { cwd: ROOT, shell: true }));
