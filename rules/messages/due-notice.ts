import type { DueNotice } from '@/types/due-types';
import type { Language } from '@/types/language-types';
import { noticeTotal } from './due-lines';
import { wordMessage } from './messages';

interface Choice {
  /** Without one, the client's. */
  language?: Language | null;
  familyIds: readonly string[];
}

/** The policies that a notice covers, its total and its message, for what the agent has chosen. */
export function wordNotice(notice: DueNotice, choice: Choice) {
  const { policy, profile, templates, today } = notice;
  const family = notice.family.filter(({ id }) => choice.familyIds.includes(id));
  const policies = [policy, ...family];
  const { language, ...message } = wordMessage(
    { kind: 'Due', policy, family },
    notice,
    choice.language
  );
  const total = policy.status === 'Lapsed' ? null : noticeTotal(policies, today);
  return { policies, total, message, language, profile, templates, today };
}

export type WordedNotice = ReturnType<typeof wordNotice>;
