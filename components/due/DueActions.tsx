import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { canBeChased, takesPremiums } from '@/rules/due/dues';
import { promiseUrgency } from '@/rules/due/urgency';
import { loadChasedPolicy } from '@/services/due/due-service';
import { loadUndoablePayment, undoPayment } from '@/services/policies/payment-service';
import { useToday } from '@/stores/book-store';
import { offerThanks } from '@/stores/thanks-store';
import { hideToast } from '@/stores/toast-store';
import type { Policy } from '@/types/policy-types';
import { formatDay, formatMoment, formatMoney } from '@/utils/format';
import { ActionButton, Notice, type GlyphName } from '../kit';
import { useDueSheets, type DueAct } from './useDueSheets';

function MarkedPayment({ policyId }: { policyId: string }) {
  const payment = useBookQuery(loadUndoablePayment, policyId).data;
  const undo = useAction(async () => {
    hideToast();
    await undoPayment(payment!);
  }, 'toast');
  if (!payment) return null;
  return (
    <Notice
      tone="good"
      message={`You marked ${formatMoney(payment.amount)} paid on ${formatMoment(payment.markedAt)}. FUP was ${formatDay(payment.fupBefore)}.`}>
      <View className="flex-row flex-wrap justify-around">
        <ActionButton
          look="plain"
          label="Undo this payment"
          isBusy={undo.isBusy}
          onPress={undo.run}
        />
        <ActionButton look="plain" label="Send a thank-you" onPress={() => offerThanks(payment)} />
      </View>
    </Notice>
  );
}

/** A policy's own buttons: its quote, a call and its outcome, and marking it paid. */
export function DueActions({ policy }: { policy: Policy }) {
  const today = useToday();
  const logged = useBookQuery(loadChasedPolicy, policy.id, today).data;
  const chased = {
    lastSent: null,
    lastContact: null,
    promisedFor: null,
    hold: null,
    ...logged,
    ...policy,
  };
  const promise = chased.promisedFor === null ? null : promiseUrgency(chased.promisedFor, today);
  const { act, sheet } = useDueSheets();
  const isOwing = canBeChased(policy);
  const button = (kind: DueAct, icon: GlyphName, label: string) => (
    <ActionButton
      className="grow"
      look="outlined"
      {...{ icon, label }}
      onPress={() => act(kind, chased)}
    />
  );
  return (
    <>
      <Notice tone={promise?.tone} message={promise?.label} />
      <ActionButton
        look={isOwing ? 'filled' : 'outlined'}
        icon="share-social-outline"
        label="Share due quote"
        onPress={() => act('Share', chased)}
      />
      <View className="flex-row flex-wrap gap-2">
        {button('Call', 'call-outline', 'Call')}
        {isOwing && button('Outcome', 'calendar-outline', 'Outcome')}
        {takesPremiums(policy) && button('MarkPaid', 'checkmark-circle-outline', 'Mark paid')}
      </View>
      <MarkedPayment policyId={policy.id} />
      {sheet}
    </>
  );
}
