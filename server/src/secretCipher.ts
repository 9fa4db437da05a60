import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts a secret that the server must read back, such as a device password. */
export interface SecretCipher {
  encrypt(plaintext: string): string;
  /** Throws when `ciphertext` was altered, or has another key or purpose. */
  decrypt(ciphertext: string): string;
}

/** Each `purpose` derives its own key from `secretKey`. */
export function createSecretCipher(
  secretKey: string,
  purpose: string,
): SecretCipher {
  const key = createSecretKey(
    Buffer.from(hkdfSync('sha256', secretKey, '', purpose, KEY_BYTES)),
  );

  return {
    encrypt(plaintext) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, iv);
      return Buffer.concat([
        iv,
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64');
    },
    decrypt(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const iv = bytes.subarray(0, IV_BYTES);
      const decipher = createDecipheriv(ALGORITHM, key, iv, {
        authTagLength: TAG_BYTES,
      }).setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
  };
}
