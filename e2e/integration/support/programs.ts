import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const DEPLOY_DIRECTORY = new URL('../../../deploy/', import.meta.url);
const OUTPUT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;
const STOP_TIMEOUT_MS = 5_000;

export interface ProgramOptions {
  /** The name of a network namespace to run in. */
  namespace?: string;
  environment?: Record<string, string>;
  workingDirectory?: string;
}

export type Program = ReturnType<typeof startProgram>;

export function assertInstalled(name: string) {
  if (spawnSync('sh', ['-c', 'command -v "$0"', name]).status !== 0) {
    throw new Error(
      `program=${name} was not found on PATH; .ci/run lists the packages that the integration tests need`,
    );
  }
}

/** Starts the program `name` from PATH, and collects its stdout and stderr. */
export function startProgram(
  name: string,
  programArguments: string[],
  { namespace, environment, workingDirectory }: ProgramOptions = {},
) {
  assertInstalled(name);
  const [command, ...commandArguments] = [
    ...(namespace ? ['ip', 'netns', 'exec', namespace] : []),
    name,
    ...programArguments,
  ];
  const child = spawn(command, commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
  });
  const exit = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }

  /** Fails with the program's output when it exits or `timeoutMs` passes. */
  async function waitForOutput(
    pattern: RegExp,
    timeoutMs = OUTPUT_TIMEOUT_MS,
    startIndex = 0,
  ) {
    const deadline = Date.now() + timeoutMs;
    while (!pattern.test(output.slice(startIndex))) {
      if (
        (child.stdout.closed && child.stderr.closed) ||
        Date.now() > deadline
      ) {
        throw new Error(
          `program=${name} with exitCode=${child.exitCode} did not print ${pattern}:\n${output}`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return {
    name,
    getOutput: () => output,
    writeInput: (text: string) => child.stdin.write(text),
    waitForOutput,
    /** Runs `action`, and waits for `pattern` in the output that follows its start. */
    async waitForNewOutput(pattern: RegExp, action: () => unknown) {
      const startIndex = output.length;
      await action();
      await waitForOutput(pattern, OUTPUT_TIMEOUT_MS, startIndex);
    },
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      const killTimer = setTimeout(
        () => child.kill('SIGKILL'),
        STOP_TIMEOUT_MS,
      );
      child.kill(signal);
      await exit;
      clearTimeout(killTimer);
    },
  };
}

/**
 * Copies deploy/`relativePath` to the same path under `outputDirectory`, with
 * each `@NAME@` replaced by `values.NAME`. Returns the path of the copy.
 */
export async function renderDeployFile(
  relativePath: string,
  outputDirectory: string,
  values: Record<string, string>,
) {
  const template = await readFile(
    new URL(relativePath, DEPLOY_DIRECTORY),
    'utf8',
  );
  const text = template.replaceAll(
    /@([A-Z][A-Z\d_]+)@/g,
    (placeholder, name) => {
      if (!(name in values)) {
        throw new Error(
          `${placeholder} of deploy/${relativePath} has no value`,
        );
      }
      return values[name];
    },
  );
  const outputPath = path.join(outputDirectory, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, text);
  return outputPath;
}
