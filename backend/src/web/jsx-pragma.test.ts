import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

const PRAGMA = '/** @jsxRuntime automatic */';

it('selects the JSX runtime in each file, since tsx does not read backend/tsconfig.json', () => {
  const filesWithoutPragma = readdirSync(import.meta.dirname, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx'))
    .filter((path) => !readFileSync(join(import.meta.dirname, path), 'utf8').startsWith(PRAGMA));

  expect(filesWithoutPragma).toEqual([]);
});
