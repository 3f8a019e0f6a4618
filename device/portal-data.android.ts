import { Directory, Paths } from 'expo-file-system';
import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Android's web view has no private mode. It writes cookies and local storage to its profile folder,
// and its library has no call that clears them.

interface Networking extends TurboModule {
  clearCookies(done: () => void): void;
}

/** Also run at each start, before any web view, for whatever a live one wrote back. */
export function removePortalFiles() {
  const profile = new Directory(Paths.document.parentDirectory, 'app_webview', 'Default');
  if (profile.exists) profile.delete();
}

export async function forgetPortal() {
  const networking = TurboModuleRegistry.getEnforcing<Networking>('Networking');
  await new Promise<void>((cleared) => networking.clearCookies(cleared));
  removePortalFiles();
}
