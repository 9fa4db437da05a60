import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(filePath: string): string {
  return path.resolve(import.meta.dirname, '../..', filePath);
}

export function readProjectFile(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Returns the first group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
