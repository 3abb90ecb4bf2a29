/** `photoLibrary` reads the library; `gallerySave` only adds to it. */
export type PermissionKind =
  'camera' | 'location' | 'notifications' | 'photoLibrary' | 'gallerySave';

/**
 * `requestable`: a request shows the system prompt. `denied`: only the system settings can grant
 * it. `limited`: the user chose part of the photo library.
 */
export type PermissionStatus = 'requestable' | 'granted' | 'limited' | 'denied';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
