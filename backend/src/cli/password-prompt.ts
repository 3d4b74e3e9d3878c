import { createInterface } from 'node:readline';
import { InvalidInputError } from '../core/errors';

/** Asks twice on a terminal, without echo. Otherwise returns the first line of stdin. */
export async function readNewPassword(): Promise<string> {
  const isTerminal = process.stdin.isTTY;
  // Without an `output`, readline echoes nothing.
  const reader = createInterface({ input: process.stdin, terminal: isTerminal, historySize: 0 });
  const lines: AsyncIterator<string, undefined> = reader[Symbol.asyncIterator]();
  const readLine = async (prompt: string): Promise<string> => {
    if (isTerminal) process.stderr.write(prompt);
    const { value } = await lines.next();
    if (isTerminal) process.stderr.write('\n');
    if (value === undefined) throw new InvalidInputError('No password was entered.');
    return value;
  };

  try {
    const password = await readLine('Password: ');
    if (isTerminal && password !== (await readLine('Repeat the password: '))) {
      throw new InvalidInputError('The two passwords differ.');
    }
    return password;
  } finally {
    reader.close();
  }
}
