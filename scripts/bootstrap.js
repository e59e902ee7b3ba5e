// Plain JavaScript, because it runs before anything is installed.
const { spawnSync } = require('node:child_process');
const { realpathSync } = require('node:fs');

/** What npm prints goes to stderr, so that `npm pack` still answers with the file's name alone. */
function npm(args) {
  const { status } = spawnSync(`npm ${args}`, { shell: true, stdio: ['inherit', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

if (process.argv.includes('--for-package')) {
  // npm runs `prepare` to pack Gerla or install it from git, but also when a developer installs its dependencies.
  const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
  const packing = command === 'pack' || command === 'publish';
  if (packing || realpathSync(project) !== realpathSync('.')) npm('run build');
} else if (spawnSync('npm ls --include=dev', { shell: true, stdio: 'ignore' }).status !== 0) {
  npm('ci --include=dev');
}
