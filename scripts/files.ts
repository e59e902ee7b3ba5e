import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file in a folder and below it, or the file itself. */
export function filesUnder(place: string): string[] {
  if (statSync(place).isFile()) return [place];
  return readdirSync(place, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
