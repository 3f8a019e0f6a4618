import { WORDING } from '@/constants/wording';
import { formatMoney } from '@/utils/format';
import { dueOf } from './dues';
import { clientDay, planLine, stageSentence } from './messages';
import { signatureOf } from './profile';
import type { WordedQuote } from './quote';
import { fillTemplate } from './templates';

/** What the PDF and the image card of a quote with an amount say, in the client's language. */
export function quotePaper({ policies, total, profile, today }: WordedQuote) {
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

export type QuotePaper = ReturnType<typeof quotePaper>;
