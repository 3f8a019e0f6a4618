import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { takesPremiums } from '@/rules/due/dues';
import { loadUndoablePayment, undoPayment } from '@/services/policies/payment-service';
import { hideToast } from '@/stores/toast-store';
import type { Policy } from '@/types/policy-types';
import { formatDay, formatMoment, formatMoney } from '@/utils/format';
import { ActionButton, Notice } from '../kit';
import { DueNoticeSheet } from './DueNoticeSheet';
import { MarkPaidSheet } from './MarkPaidSheet';

/** A policy's own buttons for its premium: share the quote, mark it paid, and take that back. */
export function DueActions({ policy }: { policy: Policy }) {
  const [isQuoting, setQuoting] = useState(false);
  const [paying, setPaying] = useState<Policy | null>(null);
  const payment = useBookQuery(loadUndoablePayment, policy.id).data;
  const undo = useAction(async () => {
    hideToast();
    await undoPayment(payment!);
  }, 'toast');
  const isPaying = takesPremiums(policy);
  return (
    <>
      <ActionButton
        look={isPaying ? 'filled' : 'outlined'}
        icon="share-social-outline"
        label="Share due quote"
        onPress={() => setQuoting(true)}
      />
      {isPaying && (
        <ActionButton
          look="outlined"
          icon="checkmark-circle-outline"
          label="Mark paid"
          onPress={() => setPaying(policy)}
        />
      )}
      {payment && (
        <Notice
          tone="good"
          message={`You marked ${formatMoney(payment.amount)} paid on ${formatMoment(payment.markedAt)}. FUP was ${formatDay(payment.fupBefore)}.`}>
          <ActionButton
            look="plain"
            label="Undo this payment"
            isBusy={undo.isBusy}
            onPress={undo.run}
          />
        </Notice>
      )}
      {isQuoting && <DueNoticeSheet policyId={policy.id} onClose={() => setQuoting(false)} />}
      {paying && <MarkPaidSheet policy={paying} onClose={() => setPaying(null)} />}
    </>
  );
}
