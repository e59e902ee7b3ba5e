/** Raise it with any change to a stored shape, and migrate the older ones in `unseal`. */
const FORMAT_VERSION = 1;

export const seal = (data: unknown) => JSON.stringify({ version: FORMAT_VERSION, data });

/** Throws for a damaged text, and for a format that this release does not know. */
export function unseal(text: string): unknown {
  const { version, data } = JSON.parse(text) as { version?: unknown; data?: unknown };
  if (version !== FORMAT_VERSION || data === undefined) throw new Error('Unknown storage format');
  return data;
}
