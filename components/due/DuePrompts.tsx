import { useState } from 'react';
import { useBookQuery } from '@/hooks/useBookQuery';
import { composeThanks } from '@/services/due/due-notice-service';
import { loadOpenCall } from '@/services/due/outcome-service';
import { useToday } from '@/stores/book-store';
import { closeThanks, useThanks } from '@/stores/thanks-store';
import { ComposeSheet } from '../messages/ComposeSheet';
import { OutcomeSheet } from './OutcomeSheet';

/** The sheets that belong to no one screen: how the last call went, and the thanks for a payment. */
export function DuePrompts() {
  const call = useBookQuery(loadOpenCall, useToday()).data;
  const { payment } = useThanks();
  const [answeredAt, setAnsweredAt] = useState<number>();
  if (call && call.at !== answeredAt) {
    return <OutcomeSheet key={call.at} isCall {...call} onClose={() => setAnsweredAt(call.at)} />;
  }
  return (
    payment && (
      <ComposeSheet
        title="Say thanks"
        compose={composeThanks}
        subject={payment}
        nothing="That payment is no longer in your book."
        onClose={closeThanks}
      />
    )
  );
}
