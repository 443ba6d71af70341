// npm runs `prepare` after every install in a clone, which needs no build, and whenever it makes a
// package, by `npm pack` or from a git URL, which does.
const { env } = process;
const isFromGit = Boolean(env._PACOTE_NO_PREPARE_);

// npm would link the command to a temporary clone, and then delete the clone.
if (isFromGit && env.npm_config_global && !env.npm_config_install_links) {
  console.error('To install globally from a git URL, add --install-links to the command.');
  process.exit(1);
}

// Set only while a package is being made.
if (env.npm_package_resolved) {
  delete env.npm_package_resolved;
  process.argv[2] = 'build';
  await import('./run.mjs');
}
