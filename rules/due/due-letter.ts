import type { Letter } from '@/types/activity-types';
import type { WordedNotice } from '../messages/due-notice';
import { dueEventOf, dueOf } from './dues';

/** A quote as it is sent: recorded on each of its policies, with that policy's own amount. */
export function dueLetter({ policies, message, language, today }: WordedNotice): Letter {
  return {
    clientId: policies[0]!.clientId,
    name: policies[0]!.holderName,
    language,
    message,
    about: policies.map((policy) => ({
      ...dueEventOf(policy),
      amount: policy.status === 'Lapsed' ? null : dueOf(policy, today).total,
    })),
  };
}
