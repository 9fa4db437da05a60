import { hash, verify } from '@node-rs/argon2';

/** Takes as long without a `passwordHash`, which hides that an account is missing. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hash(password);
    return false;
  }
  return verify(passwordHash, password);
}
