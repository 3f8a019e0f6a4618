import { formatMoney } from '@/utils/format';
import { signatureOf } from './signature';
import { dueItem, greeting, isCollected, splitByPayer } from './due-lines';
import type { WordedNotice } from './due-notice';
import { voiceOf } from './voice';

/** What the PDF and the image card of a notice with an amount say, in the client's language. */
export function noticePaper({
  policies,
  total,
  language,
  profile,
  templates,
  today,
}: WordedNotice) {
  const voice = voiceOf(language, templates);
  const { counted, apart } = splitByPayer(policies);
  return {
    language,
    say: voice.say,
    sample: policies.some(({ isSample }) => isSample) ? voice.say('sample') : null,
    name: greeting(policies, voice, today),
    asOf: voice.say('asOf', { date: voice.day(today) }),
    total: formatMoney(total!),
    howToPay: isCollected(counted[0]!) ? '' : profile.howToPay,
    signature: signatureOf(profile),
    items: counted.map((policy) => dueItem(policy, voice, today)),
    /** Collected by a bank or an employer, and left out of the total. */
    apart: apart.map((policy) => dueItem(policy, voice, today)),
  };
}

export type DueNoticePaper = ReturnType<typeof noticePaper>;
