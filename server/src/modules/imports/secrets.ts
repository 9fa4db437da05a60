import type { SecretCipher } from '../../secretCipher';

/**
 * Returns `storedCiphertext` when `plaintext` is blank or equal to its secret.
 * Each encryption gives another ciphertext, which would count as a change.
 */
export function encryptIfChanged(
  cipher: SecretCipher,
  plaintext: string | null | undefined,
  storedCiphertext: string | undefined,
): string | undefined {
  if (!plaintext) {
    return storedCiphertext;
  }
  try {
    if (storedCiphertext && cipher.decrypt(storedCiphertext) === plaintext) {
      return storedCiphertext;
    }
  } catch {
    // SECRET_KEY has changed, and the file restores the secret.
  }
  return cipher.encrypt(plaintext);
}
