import { useCallback, useState } from 'react';
import { callClient } from '@/services/due/outcome-service';
import { showToast } from '@/stores/toast-store';
import type { ChasedPolicy } from '@/types/due-types';
import { explain } from '@/utils/errors';
import { PhoneSheet } from '../clients/PhoneSheet';
import { DueNoticeSheet } from './DueNoticeSheet';
import { MarkPaidSheet } from './MarkPaidSheet';
import { OutcomeSheet } from './OutcomeSheet';

export type DueAct = 'Share' | 'Call' | 'Outcome' | 'MarkPaid';
export type OnDueAct = (act: DueAct, policy: ChasedPolicy) => void;

const call = (policy: ChasedPolicy) =>
  void callClient(policy).catch((error: unknown) => showToast(explain(error)));

/** What can be done about a premium, from a row, the round or a policy. Render `sheet` once. */
export function useDueSheets() {
  const [open, setOpen] = useState<{ act: DueAct; policy: ChasedPolicy } | null>(null);
  const act = useCallback<OnDueAct>((act, policy) => {
    if (act !== 'Call' || policy.phone === null) return setOpen({ act, policy });
    call(policy);
  }, []);
  if (!open) return { act, sheet: null };

  const { policy } = open;
  const onClose = () => setOpen(null);
  const client = { clientId: policy.clientId, name: policy.holderName, onClose };
  const sheet = {
    Share: <DueNoticeSheet policyId={policy.id} onClose={onClose} />,
    Call: <PhoneSheet {...client} phone={null} onSaved={() => call(policy)} />,
    Outcome: <OutcomeSheet {...client} policy={policy} />,
    MarkPaid: <MarkPaidSheet policy={policy} onClose={onClose} />,
  }[open.act];
  return { act, sheet };
}
