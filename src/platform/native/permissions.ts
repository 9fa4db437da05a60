import { Platform } from 'react-native';
import {
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../Permissions';

/** From Android 10, an app adds its own media without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  unavailable: 'denied',
  blocked: 'blocked',
};

function getSystemPermission(name: PermissionName): Permission | null {
  if (Platform.OS === 'android') {
    return {
      camera: PERMISSIONS.ANDROID.CAMERA,
      microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      media:
        Platform.Version < SCOPED_STORAGE_API_LEVEL
          ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
          : null,
    }[name];
  }
  return {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    // CameraRoll.saveAsset reads the new asset back, so with add-only access it
    // rejects after saving. Limited access is enough.
    media: PERMISSIONS.IOS.PHOTO_LIBRARY,
  }[name];
}

export function createPermissions(): Permissions {
  return {
    async requestPermission(name) {
      const permission = getSystemPermission(name);
      return permission ? STATUSES[await request(permission)] : 'granted';
    },
    openSettings: () => openSettings('application'),
  };
}
