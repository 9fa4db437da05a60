import { expect, test } from 'vitest';
import { createSecretCipher } from './secretCipher';

test('only the same key and purpose decrypt an unaltered secret', () => {
  const cipher = createSecretCipher('key', 'purpose');
  const ciphertext = cipher.encrypt('пароль 1');
  const alteredBytes = Buffer.from(ciphertext, 'base64');
  alteredBytes[14] += 1;

  expect(cipher.decrypt(ciphertext)).toBe('пароль 1');
  expect(cipher.encrypt('пароль 1')).not.toBe(ciphertext);
  expect(() => cipher.decrypt(alteredBytes.toString('base64'))).toThrow();
  expect(() =>
    createSecretCipher('other', 'purpose').decrypt(ciphertext),
  ).toThrow();
  expect(() =>
    createSecretCipher('key', 'other').decrypt(ciphertext),
  ).toThrow();
});
