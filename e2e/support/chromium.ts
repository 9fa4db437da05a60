import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of Chromium, or ends the process with the remedy. */
export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    const location = CHROMIUM_PATH
      ? `at CHROMIUM_PATH=${CHROMIUM_PATH}`
      : 'on PATH';
    console.error(
      `Chromium was not found ${location}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
    process.exit(1);
  }
  return executablePath;
}
