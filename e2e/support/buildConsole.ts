import { execFileSync } from 'node:child_process';

/** Builds the console once. Each worker's server serves that build. */
export default function buildConsole() {
  execFileSync('npm', ['run', '--silent', 'build:console'], {
    stdio: 'inherit',
  });
}
