import { fileURLToPath } from 'node:url';

export const DATABASE_URL_FORMS = 'file:PATH for SQLite or postgres://… for PostgreSQL';

/** Not `file://gerla.db`, which looks relative but would lie at the root of the disk. */
export const isDatabaseUrl = (url: string) => /^(file:(?!\/\/[^/]).|postgres(ql)?:\/\/)/.test(url);

/** The file that a URL names, or null if it names no SQLite database. */
export function sqlitePath(url: string): string | null {
  if (url.startsWith('file:///')) return fileURLToPath(url);
  return url.startsWith('file:') ? url.slice('file:'.length) : null;
}
