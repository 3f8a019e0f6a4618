import { openURL } from 'expo-linking';
import { AgentError } from '@/utils/errors';

/** Opens a link in the app that takes it. Android cannot be asked beforehand, so this tries. */
export async function openLink(url: string, ifNoApp: string) {
  try {
    await openURL(url);
  } catch {
    throw new AgentError(ifNoApp);
  }
}
