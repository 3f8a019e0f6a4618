import type { AgentProfile } from '@/types/profile-types';

/** How every message and document is signed. */
export const signatureOf = ({ name, signature }: Pick<AgentProfile, 'name' | 'signature'>) =>
  `${name}\n${signature}`;
