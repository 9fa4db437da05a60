import type { Config } from '../../config';
import { computeKeyedHash } from '../../keyedHash';
import { createSecretCipher, type SecretCipher } from '../../secretCipher';

export function createSourceUrlCipher(config: Config): SecretCipher {
  return createSecretCipher(config.SECRET_KEY, 'camera-source-url');
}

export function hashVerificationCode(config: Config, code: string): string {
  return computeKeyedHash(config.SECRET_KEY, ['camera-code', code]);
}
