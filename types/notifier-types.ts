export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** Local notifications. Without permission, scheduling does nothing. */
export interface Notifier {
  schedule(id: string, date: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
