import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { AgentError } from '@/utils/errors';

/** False when the agent closed the share sheet. Android never tells, so it is always true there. */
export async function shareText(message: string, title?: string): Promise<boolean> {
  try {
    // A browser resolves with nothing.
    const result = await Share.share({ message, title }, { subject: title });
    return result?.action !== Share.dismissedAction;
  } catch (error) {
    if ((error as Error).name === 'AbortError') return false;
    throw new AgentError('There is no share sheet here. Copy the text and paste it instead.');
  }
}

export async function copyText(text: string) {
  if (!(await setStringAsync(text))) throw new AgentError('The text could not be copied.');
}
