import { useState } from 'react';
import { STATUS_LABELS } from '@/constants/labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useQuoteDraft } from '@/hooks/useQuoteDraft';
import { takesPremiums } from '@/rules/dues';
import { loadDueQuote } from '@/services/quote-share-service';
import { useToday } from '@/stores/book-store';
import type { Quote } from '@/types/due-types';
import type { Policy } from '@/types/policy-types';
import { BlankState, DiscardSheet, Loaded, SlideSheet } from '../kit';
import { QuoteChannels } from './QuoteChannels';
import { QuoteFields } from './QuoteFields';

const TITLE = 'Share due quote';

function whyNothing(policy: Policy | undefined) {
  if (!policy) return 'This policy is no longer in your book.';
  const state = policy.status === 'InForce' ? 'fully paid' : STATUS_LABELS[policy.status];
  return `This policy is ${state.toLowerCase()}, so no premium is due.`;
}

function DraftSheet({ quote, onClose }: { quote: Quote; onClose(): void }) {
  const draft = useQuoteDraft(quote);
  const [isLeaving, setLeaving] = useState(false);
  return (
    <SlideSheet
      title={TITLE}
      onClose={draft.hasUnsentEdit ? () => setLeaving(true) : onClose}
      footer={<QuoteChannels draft={draft} />}>
      <QuoteFields draft={draft} />
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}

interface Props {
  policyId: string;
  onClose(): void;
}

function PolicyQuoteSheet({ policyId, onClose }: Props) {
  const query = useBookQuery(loadDueQuote, policyId, useToday());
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
export function QuoteSheet(props: Props) {
  // The key keeps one client's figures and edits from ever showing under another's policy.
  return <PolicyQuoteSheet key={props.policyId} {...props} />;
}
