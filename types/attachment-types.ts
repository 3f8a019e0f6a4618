import type { UtilityJob } from './profile-types';

export interface Attachment {
  id: string;
  policyId: string;
  type: UtilityJob;
  fileName: string;
  mimeType: string;
  /** Milliseconds since 1970. */
  createdAt: number;
}
