export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** Local notifications. Without permission, scheduling does nothing. */
export interface Notifier {
  /** Replaces any waiting notification with the same id. */
  schedule(id: string, date: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes every notification, waiting or already shown. */
  cancelAll(): Promise<void>;
  /** Denied means that only the phone's settings can allow notifications now. */
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Opens the place where a refusal can be taken back. */
  openSettings(): Promise<void>;
  /** Reports each tap on a notification, also the one that started the app. Returns the way to stop. */
  onTap(listener: () => void): () => void;
}
