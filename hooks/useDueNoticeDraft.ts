import { useState } from 'react';
import { dueLetter } from '@/rules/due/due-letter';
import { joinedByDefault } from '@/rules/due/holds';
import { wordNotice } from '@/rules/messages/due-notice';
import { composeDue } from '@/services/due/due-notice-service';
import type { DueNotice } from '@/types/due-types';
import { useLetterDraft, type DraftEvents } from './useLetterDraft';

/** A quote as the agent joins, edits and sends it. A `round` is told how that goes. */
export function useDueNoticeDraft(notice: DueNotice, round?: DraftEvents) {
  const [picked, pick] = useState<string[] | null>(null);
  const familyIds = picked ?? joinedByDefault(notice, round !== undefined);
  const worded = wordNotice(notice, { familyIds });
  const draft = useLetterDraft({
    letter: dueLetter(worded),
    compose: composeDue,
    subject: { policyId: notice.policy.id, familyIds },
    lastSent: notice.policy.lastSent,
    onEngage() {
      // Sending marks the others as sent, which would otherwise untick them.
      pick(familyIds);
      round?.onEngage?.();
    },
    onSent: round?.onSent,
  });
  return { ...draft, notice, worded, familyIds, pick };
}

export type DueNoticeDraft = ReturnType<typeof useDueNoticeDraft>;
