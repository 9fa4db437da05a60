import fc from 'fast-check';
import { expect, test } from 'vitest';
import { registrationSchema } from './complex';
import { managementContactInputSchema } from './complexStaff';
import { staffSignInSchema } from './staff';

test.each([
  ['username', staffSignInSchema, /^[a-z\d][a-z\d_.@+-]{2,40}$/],
  ['phone', managementContactInputSchema, /^\+\d \(\d{3}\) \d{3}-\d{4}$/],
  ['code', registrationSchema, /^\d{6}$/],
])(
  'a pasted %s is cleaned, and no other character is stored',
  (name, { shape }, pattern) => {
    fc.assert(
      fc.property(
        fc.stringMatching(pattern),
        fc.string({ unit: fc.constantFrom(' ', '\n', '\u00a0', '\u200b') }),
        fc.string({ unit: 'binary', maxLength: 2 }),
        (value, padding, suffix) => {
          expect(shape[name].parse(padding + value + padding)).toBe(value);
          expect(shape[name].safeParse(value + suffix).data ?? '').toMatch(
            /^[\w .@+()-]*$/,
          );
        },
      ),
    );
  },
);
