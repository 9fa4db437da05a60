/**
 * Builds the Android and iOS release bundles and compiles them to Hermes
 * bytecode, with the options of the Gradle and Xcode builds and no mobile SDK.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', 'server'];
const MAX_BYTECODE_BYTES = 6_000_000;

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundle');

/** Paths inside the hermes-compiler package, by operating system and CPU. */
const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermesc/osx-bin/hermesc',
  'linux-x64': 'hermesc/linux64-bin/hermesc',
  'win32-arm64': 'hermesc/win64-bin/hermesc.exe',
  'win32-x64': 'hermesc/win64-bin/hermesc.exe',
};

const REACT_NATIVE_CLI_PATH = createRequire(import.meta.url).resolve(
  'react-native/cli.js',
);

/** Resolves from react-native, whose runtime accepts one bytecode version. */
function resolveHermescPath(): string {
  const host = `${process.platform}-${process.arch}`;
  const relativePath = HERMESC_PATHS[host];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no hermesc binary for host=${host}`);
  }
  return createRequire(REACT_NATIVE_CLI_PATH).resolve(
    `hermes-compiler/${relativePath}`,
  );
}

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function assertNoForbiddenSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const forbiddenSources = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      FORBIDDEN_DIRECTORIES.some(directory =>
        source.startsWith(directory + path.sep),
      ),
    );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `sourceMapPath=${sourceMapPath} lists files of FORBIDDEN_DIRECTORIES: ${forbiddenSources.join(', ')}`,
    );
  }
}

const hermescPath = resolveHermescPath();
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const platform of PLATFORMS) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(platformDirectory, 'index.hbc');
  mkdirSync(platformDirectory, { recursive: true });

  runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${platformDirectory}`,
  ]);
  assertNoForbiddenSources(sourceMapPath);
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    // Moves the debug information out of the bytecode. It is Gradle's default,
    // and Xcode passes it because ios/.xcode.env sets SOURCEMAP_FILE.
    '-output-source-map',
    '-w',
    '-max-diagnostic-width=80',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `platform=${platform} has byteCount=${byteCount}, above MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
    );
  }
}
