import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { dueInstallments } from '@/rules/due/dues';
import { fupAfterPaying, unpaidInstallments } from '@/rules/policies/installments';
import { formatFup } from '@/rules/policies/policy-text';
import { markPaid, undoPayment } from '@/services/policies/payment-service';
import { useToday } from '@/stores/book-store';
import { offerThanks } from '@/stores/thanks-store';
import { showToast } from '@/stores/toast-store';
import type { Policy } from '@/types/policy-types';
import { formatCounted, formatDay, formatMoney } from '@/utils/format';
import { ActionButton, FactLine, IconAction, Notice, QuestionSheet, Txt } from '../kit';
import { PolicyHeading } from './PolicyHeading';

interface Props {
  policy: Policy;
  onPaid?(): unknown;
  onClose(): void;
}

/** `policy` is the policy as the agent saw it on opening this, and must still take premiums. */
export function MarkPaidSheet({ policy, onPaid, onClose }: Props) {
  const today = useToday();
  const unpaid = unpaidInstallments(policy);
  const [count, setCount] = useState(dueInstallments(policy, today).length);
  const amount = formatMoney(count * policy.installmentPremium);
  const dates = [...new Set([unpaid[0]!.date, unpaid[count - 1]!.date])];
  const save = useAction(async () => {
    const payment = await markPaid(policy.id, policy.fup!, count, today);
    onClose();
    showToast(
      `${policy.holderName}: ${formatMoney(payment.amount)} marked paid`,
      { label: 'Undo', run: () => undoPayment(payment) },
      { label: 'Say thanks', run: async () => offerThanks(payment) }
    );
    await onPaid?.();
  });
  return (
    <QuestionSheet
      title="Mark paid"
      onClose={onClose}
      footer={
        <>
          <Notice tone="bad" message={save.error} />
          <ActionButton label={`Mark ${amount} paid`} isBusy={save.isBusy} onPress={save.run} />
        </>
      }>
      <PolicyHeading policy={policy} />
      <View className="flex-row items-center rounded-xl bg-field p-1">
        <IconAction
          icon="remove"
          label="One installment fewer"
          disabled={count === 1}
          onPress={() => setCount(count - 1)}
        />
        <Txt aria-live="polite" kind="heading" isFigure className="flex-1 text-center">
          {formatCounted(count, 'installment')}
        </Txt>
        <IconAction
          icon="add"
          label="One installment more"
          disabled={count === unpaid.length}
          onPress={() => setCount(count + 1)}
        />
      </View>
      <FactLine label="Due" value={dates.map(formatDay).join(' to ')} />
      <FactLine label="Amount" value={amount} />
      <FactLine label="FUP becomes" value={formatFup(fupAfterPaying(policy, count))} />
      <Txt kind="small" colour="muted">
        This changes only your own book. A sync that shows the same payment does not count it again.
      </Txt>
    </QuestionSheet>
  );
}
