import type { Language } from '@/types/language-types';
import type { Templates } from '@/types/message-types';
import type { Day, Mode, Month, PolicyFacts, Status } from '@/types/policy-types';
import { dateOf, monthOf } from '@/utils/days';
import { planName } from '../policies/plan-directory';
import { fillTemplate } from './templates';
import { bundledWording } from './wordings';
import type { Phrase } from './wordings/en';

/** Says things to a client in one language, in the agent's own words where there are any. */
export function voiceOf(language: Language, templates: Templates = {}) {
  const bundled = bundledWording(language);
  const own = (phrase: Phrase) => templates[language]?.[phrase];
  const text = (phrase: Phrase) => own(phrase) ?? bundled[phrase];
  const monthName = (month: Month) => text('months').split(/\s+/)[month % 12]!;
  const dayOfYear = (day: Day) =>
    `${String(dateOf(day)).padStart(2, '0')} ${monthName(monthOf(day))}`;
  return {
    language,
    bundled,
    own,
    text,
    say: (phrase: Phrase, values: Record<string, string | number> = {}) =>
      fillTemplate(text(phrase), values),
    month: (month: Month) => `${monthName(month)} ${Math.floor(month / 12)}`,
    dayOfYear,
    day: (day: Day) => `${dayOfYear(day)} ${Math.floor(monthOf(day) / 12)}`,
    mode: (mode: Mode) => text(mode),
    status: (status: Status) => text(status),
    /** Jeevan Labh (736/21). A plan's name is the same in every language. */
    plan({ planNo, term }: Pick<PolicyFacts, 'planNo' | 'term'>) {
      const name = planName(planNo);
      return name ? `${name} (${planNo}/${term})` : `${text('plan')} ${planNo}/${term}`;
    },
  };
}

export type Voice = ReturnType<typeof voiceOf>;
