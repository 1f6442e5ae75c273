// Installs the dependencies unless each one is already there at its pinned version.
const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { dependencies, devDependencies } = require('../package.json');

const root = path.join(__dirname, '..');

function isInstalled([name, pinned]) {
  const manifest = path.join(root, 'node_modules', name, 'package.json');
  return existsSync(manifest) && pinned.endsWith(JSON.parse(readFileSync(manifest)).version);
}

if (!Object.entries({ ...dependencies, ...devDependencies }).every(isInstalled)) {
  // An `npm pack` archive has no lock file.
  const command = existsSync(path.join(root, 'package-lock.json')) ? 'ci' : 'install';
  const { status } = spawnSync(`npm ${command} --include=dev --no-audit --no-fund`, {
    cwd: root,
    shell: true,
    // Standard output is kept for the command that follows, which may print JSON.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) process.exit(status ?? 1);
}
