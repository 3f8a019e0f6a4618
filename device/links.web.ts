import { AgentError } from '@/utils/errors';

/** Uses a new tab, because leaving this one would close the book. */
export async function openLink(url: string, ifNoApp: string) {
  const opened = window.open(url, '_blank');
  if (!opened) throw new AgentError(ifNoApp);
  opened.opener = null;
}
