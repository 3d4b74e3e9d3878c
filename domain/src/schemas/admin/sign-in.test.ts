import { expect, it } from 'vitest';
import { newPasswordSchema, passwordChangeSchema } from './sign-in';

it('reads composed and decomposed accents as the same password', () => {
  expect(newPasswordSchema.parse('cafe\u0301 by the river')).toBe('caf\u00e9 by the river');
});

it('refuses a repeated password that differs', () => {
  const change = {
    currentPassword: 'old',
    newPassword: 'a long new password',
    repeatedPassword: 'another',
  };

  expect(passwordChangeSchema.safeParse(change).error?.issues).toMatchObject([
    { path: ['repeatedPassword'] },
  ]);
});
