// Compiles the server and assembles the release, after the pages and the console.
import { execSync } from 'node:child_process';
import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import rootManifest from '../package.json' with { type: 'json' };
import serverManifest from '../server/package.json' with { type: 'json' };
import { compileServer, dependencies } from './compileServer';

const RELEASE_DIRECTORY = 'build/release';
const RELEASE_CONTENTS = [
  'server/dist',
  'server/migrations',
  'deploy',
  'package-lock.json',
];

await compileServer();

await rm(RELEASE_DIRECTORY, { recursive: true, force: true });
for (const sourcePath of RELEASE_CONTENTS) {
  const targetPath = path.join(RELEASE_DIRECTORY, path.basename(sourcePath));
  await cp(sourcePath, targetPath, { recursive: true });
}
const releaseManifest = {
  name: 'domivo-server',
  version: serverManifest.version,
  private: true,
  type: 'module',
  engines: rootManifest.engines,
  scripts: {
    server: 'node dist/main.js',
    'create-admin': 'node dist/createAdmin.js',
  },
  dependencies,
  overrides: rootManifest.overrides,
};
await writeFile(
  path.join(RELEASE_DIRECTORY, 'package.json'),
  `${JSON.stringify(releaseManifest, null, 2)}\n`,
);
// npm keeps the locked versions and removes the packages that nothing needs.
execSync('npm prune --package-lock-only --offline --no-audit --no-fund', {
  cwd: RELEASE_DIRECTORY,
});
