import { useState } from 'react';
import { STATUS_LABELS } from '@/constants/labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useDueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { takesPremiums } from '@/rules/due/dues';
import { loadDueNotice } from '@/services/due/due-notice-service';
import { useToday } from '@/stores/book-store';
import type { DueNotice } from '@/types/due-types';
import type { Policy } from '@/types/policy-types';
import { BlankState, DiscardSheet, Loaded, SlideSheet } from '../kit';
import { DueNoticeChannels } from './DueNoticeChannels';
import { DueNoticeFields } from './DueNoticeFields';

const TITLE = 'Share due quote';

function whyNothing(policy: Policy | undefined) {
  if (!policy) return 'This policy is no longer in your book.';
  const state = policy.status === 'InForce' ? 'fully paid' : STATUS_LABELS[policy.status];
  return `This policy is ${state.toLowerCase()}, so no premium is due.`;
}

function DraftSheet({ quote, onClose }: { quote: DueNotice; onClose(): void }) {
  const draft = useDueNoticeDraft(quote);
  const [isLeaving, setLeaving] = useState(false);
  return (
    <SlideSheet
      title={TITLE}
      onClose={draft.hasUnsentEdit ? () => setLeaving(true) : onClose}
      footer={<DueNoticeChannels draft={draft} />}>
      <DueNoticeFields draft={draft} />
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}

interface Props {
  policyId: string;
  onClose(): void;
}

function PolicyNoticeSheet({ policyId, onClose }: Props) {
  const query = useBookQuery(loadDueNotice, policyId, useToday());
  const quote = query.data;
  if (quote && takesPremiums(quote.policy)) return <DraftSheet quote={quote} onClose={onClose} />;
  // iOS cannot swap one sheet for another, so none opens until the quote has been read.
  if (quote === undefined && !query.error) return null;
  return (
    <SlideSheet title={TITLE} onClose={onClose}>
      <Loaded query={query}>
        {() => (
          <BlankState
            icon="checkmark-circle-outline"
            title="Nothing to quote"
            hint={whyNothing(quote?.policy)}
          />
        )}
      </Loaded>
    </SlideSheet>
  );
}

/** A policy's due quote, or for a lapsed one its invitation to revive, ready to send. */
export function DueNoticeSheet(props: Props) {
  // The key keeps one client's figures and edits from ever showing under another's policy.
  return <PolicyNoticeSheet key={props.policyId} {...props} />;
}
