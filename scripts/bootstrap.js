// Plain JavaScript, because it runs before anything is installed.
const { spawnSync } = require('node:child_process');
const { realpathSync } = require('node:fs');

/** What npm prints goes to stderr, so that `npm pack` still answers with the file's name alone. */
function npm(args) {
  const { status } = spawnSync(`npm ${args} --global=false`, { shell: true, stdio: ['inherit', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

const isInstalled = () => spawnSync('npm ls --include=dev --global=false', { shell: true }).status === 0;

/** npm runs `prepare` to pack Gerla or install it from git, but also for a developer's own `npm ci`. */
function preparePackage({
  npm_command: command,
  npm_config_global: global,
  npm_config_local_prefix: project,
}) {
  if (global && !isInstalled()) {
    console.error('npm cannot build a package during a global install. Pack it first:');
    console.error('  npm install --global "$(npm pack --silent <git URL or folder>)"');
    process.exit(1);
  }
  const forElsewhere = global || realpathSync(project ?? '.') !== realpathSync('.');
  if (forElsewhere || command === 'pack' || command === 'publish') npm('run build');
}

if (process.argv.includes('--for-package')) preparePackage(process.env);
else if (!isInstalled()) npm('ci --include=dev --dry-run=false');
