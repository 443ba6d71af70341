// npm runs `prepare` after every install in a clone, which needs no build, and whenever it makes a
// package, by `npm pack` or from a git URL, which does. Only then does it set this variable.
if (process.env.npm_package_resolved) {
  delete process.env.npm_package_resolved;
  process.argv[2] = 'build';
  await import('./run.mjs');
}
