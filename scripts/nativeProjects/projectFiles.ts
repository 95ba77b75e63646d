import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readText(directory: string, path: string): string {
  return readFileSync(join(directory, path), 'utf8');
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
