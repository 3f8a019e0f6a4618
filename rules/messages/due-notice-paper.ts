import { formatMoney } from '@/utils/format';
import { dueOf } from '../due/dues';
import { signatureOf } from '../settings/profile';
import type { WordedNotice } from './due-notice';
import { clientDay, planLine, stageSentence } from './messages';
import { fillTemplate } from './templates';
import { WORDING } from './wording';

/** What the PDF and the image card of a quote with an amount say, in the client's language. */
export function noticePaper({ policies, total, profile, today }: WordedNotice) {
  const { language } = profile;
  const words = WORDING[language];
  return {
    language,
    words,
    sample: policies.some(({ isSample }) => isSample) ? words.sample : null,
    holderName: policies[0]!.holderName,
    asOf: fillTemplate(words.asOf, { date: clientDay(today, language) }),
    total: formatMoney(total!),
    signature: signatureOf(profile),
    items: policies.map((policy) => {
      const due = dueOf(policy, today);
      return {
        policyNo: policy.policyNo,
        holderName: policy.holderName,
        plan: planLine(policy, language),
        dates: due.dates.map((date) => clientDay(date, language)),
        premium: formatMoney(policy.installmentPremium),
        total: formatMoney(due.total),
        graceEnds: clientDay(due.graceEnds, language),
        sentence: stageSentence(due, language),
      };
    }),
  };
}

export type DueNoticePaper = ReturnType<typeof noticePaper>;
