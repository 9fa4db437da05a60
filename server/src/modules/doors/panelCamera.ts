import { eq } from 'drizzle-orm';
import type { Config } from '../../config';
import { createSecretCipher, type SecretCipher } from '../../secretCipher';
import type { ServerContext } from '../../ServerContext';
import { intercoms } from './tables';

/** A source URL holds the camera's credentials. */
export function createIntercomSourceCipher(config: Config): SecretCipher {
  return createSecretCipher(config.SECRET_KEY, 'intercom_source_url');
}

/** Returns null unless the panel has a source URL that can be decrypted. */
export async function findIntercomSourceUrl(
  { config, database, logger }: ServerContext,
  intercomId: string,
): Promise<string | null> {
  const [intercom] = await database
    .select({ encryptedSourceUrl: intercoms.encryptedSourceUrl })
    .from(intercoms)
    .where(eq(intercoms.id, intercomId));
  if (!intercom?.encryptedSourceUrl) {
    return null;
  }
  try {
    return createIntercomSourceCipher(config).decrypt(
      intercom.encryptedSourceUrl,
    );
  } catch {
    logger.warn(
      { intercomId },
      'sourceUrl was encrypted with another SECRET_KEY',
    );
    return null;
  }
}
