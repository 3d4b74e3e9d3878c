import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Returns a Commander parser for an option or an argument. */
export function createOptionParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0].message}.`);
    return result.data;
  };
}
