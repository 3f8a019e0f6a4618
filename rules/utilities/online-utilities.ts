import type { UtilityJob } from '@/types/profile-types';

export const JOB_LABELS: Record<UtilityJob, string> = {
  Statement: 'Premium-paid statement',
  Status: 'Policy status',
  Revival: 'Revival quote',
  Loan: 'Loan values',
};

/** The portal carries passwords and client data, so nothing opens unencrypted. */
export const isSecureAddress = (url: string) => /^https:\/\/[^\s/?#]/i.test(url);

/** The site that an address really leads to. */
export const hostOf = (url: string) => /^\w+:\/\/(?:[^/\\?#]*@)?([^/\\?#]*)/.exec(url)?.[1] ?? '';

export const PDF = 'application/pdf';

const FILE_KINDS = [
  { mimeType: 'image/png', extension: 'png', start: /^\x89PNG/ },
  { mimeType: 'image/jpeg', extension: 'jpg', start: /^\xff\xd8\xff/ },
  { mimeType: 'image/webp', extension: 'webp', start: /^RIFF[^]{4}WEBP/ },
  { mimeType: PDF, extension: 'pdf', start: /^(?:\xef\xbb\xbf)?\s*%PDF-/ },
];

export const ATTACHABLE_TYPES = FILE_KINDS.map(({ mimeType }) => mimeType);

/** By a file's first bytes, since its name and stated type can be wrong. */
export function fileKindOf(bytes: Uint8Array) {
  const opening = String.fromCharCode(...bytes.subarray(0, 64));
  return FILE_KINDS.find(({ start }) => start.test(opening));
}
