import type { KeyValueStorage } from '../platform/PlatformServices';
import type { Session } from '../services/Session';

const LAUNCH_MARKER_KEY = 'hasLaunched';

/**
 * An uninstall erases `storage`, but on iOS not the Keychain. Tokens without
 * the marker therefore belong to an earlier installation.
 */
export async function restoreSession(
  session: Session,
  storage: KeyValueStorage,
): Promise<void> {
  const marker = await storage.getItem(LAUNCH_MARKER_KEY).catch(() => null);
  await session.restore({ shouldSignOut: !marker });
  if (!marker) {
    await storage.setItem(LAUNCH_MARKER_KEY, 'true');
  }
}
