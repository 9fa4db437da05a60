import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { findFreePort } from './freePort';

const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  pid: number;
  /** Null until the process exits, and after a signal kills it. */
  getExitCode(): number | null;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

async function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Runs the Node script `scriptPath` on a free PORT, and waits for GET /health. */
export async function startServerProcess(
  scriptPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [scriptPath], {
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!child.pid || !(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill();
      throw new Error(
        `scriptPath=${scriptPath} did not start: exitCode=${child.exitCode}`,
      );
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    pid: child.pid,
    getExitCode: () => child.exitCode,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
