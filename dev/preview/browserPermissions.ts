import type {
  Permissions,
  PermissionStatus,
} from '../../src/platform/Permissions';
import { showSystemDialog } from './systemDialog';

const MEDIA_PERMISSION_KEY = 'permission:media';

/** A browser has no gallery permission. Only a grant is remembered. */
async function requestMediaPermission(): Promise<PermissionStatus> {
  if (!localStorage.getItem(MEDIA_PERMISSION_KEY)) {
    const answer = await showSystemDialog(
      'Photos and videos',
      'Allow this app to save videos to your gallery?',
      ['Allow', 'Don’t allow'],
    );
    if (answer !== 'Allow') {
      return 'denied';
    }
    localStorage.setItem(MEDIA_PERMISSION_KEY, 'granted');
  }
  return 'granted';
}

export const browserPermissions: Permissions = {
  async requestPermission(name) {
    if (name === 'media') {
      return requestMediaPermission();
    }
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        name === 'camera' ? { video: true } : { audio: true },
      );
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  async openSettings() {
    await showSystemDialog(
      'Settings',
      'Change this site’s permissions from the browser’s address bar.',
      ['Close'],
    );
  },
};
