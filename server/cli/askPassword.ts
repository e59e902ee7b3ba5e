import { createInterface } from 'node:readline';

/** Asks twice without echo on a terminal, and reads one line from a pipe. An argument would show in `ps`. */
export async function askPassword(): Promise<string> {
  const { stdin, stderr } = process;
  // Without an output, readline echoes nothing.
  const reader = createInterface({ input: stdin, terminal: stdin.isTTY });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (stdin.isTTY) stderr.write(prompt);
    const line = await lines.next();
    if (stdin.isTTY) stderr.write('\n');
    if (line.done) throw new Error('No password was given. Type it when asked, or pipe it in.');
    // Windows starts a file or a pipe with a byte order mark.
    const typed = line.value.replace(/^\ufeff/, '');
    if (/[\0\ufffd]/.test(typed)) throw new Error('The password is not UTF-8 text.');
    if (typed !== typed.trim()) throw new Error('The password starts or ends with a space. Remove it.');
    return typed;
  }

  try {
    const password = await ask('Password: ');
    if (stdin.isTTY && password !== (await ask('Once more: '))) throw new Error('The two passwords differ.');
    return password;
  } finally {
    reader.close();
  }
}
