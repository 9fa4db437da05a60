/** `media` is the permission to add a file to the gallery. */
export type PermissionName = 'camera' | 'microphone' | 'media';

/** `blocked`: the system no longer asks, and only its settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** Shows the system's prompt, unless the user has already decided. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
}
