import { STATUS_LABELS } from '@/constants/labels';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useDueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { canBeChased } from '@/rules/due/dues';
import { loadDueNotice } from '@/services/due/due-notice-service';
import { useToday } from '@/stores/book-store';
import type { DueNotice } from '@/types/due-types';
import type { Policy } from '@/types/policy-types';
import { DraftSheet, NoDraftSheet } from '../messages/ComposeSheet';
import { DueNoticeFields } from './DueNoticeFields';

const TITLE = 'Share due quote';

function whyNothing(policy: Policy | undefined) {
  if (!policy) return 'This policy is no longer in your book.';
  const state = policy.status === 'InForce' ? 'fully paid' : STATUS_LABELS[policy.status];
  return `This policy is ${state.toLowerCase()}, so no premium is due.`;
}

function NoticeSheet({ notice, onClose }: { notice: DueNotice; onClose(): void }) {
  const draft = useDueNoticeDraft(notice);
  const title = notice.policy.status === 'Lapsed' ? 'Invite to revive' : TITLE;
  return (
    <DraftSheet title={title} draft={draft} onClose={onClose}>
      <DueNoticeFields draft={draft} />
    </DraftSheet>
  );
}

interface Props {
  policyId: string;
  onClose(): void;
}

function PolicyNoticeSheet({ policyId, onClose }: Props) {
  const query = useBookQuery(loadDueNotice, policyId, useToday());
  const notice = query.data;
  return notice && canBeChased(notice.policy) ? (
    <NoticeSheet notice={notice} onClose={onClose} />
  ) : (
    <NoDraftSheet title={TITLE} query={query} why={whyNothing(notice?.policy)} onClose={onClose} />
  );
}

/** A policy's due quote, or for a lapsed one its invitation to revive, ready to send. */
export function DueNoticeSheet(props: Props) {
  // The key keeps one client's figures and edits from ever showing under another's policy.
  return <PolicyNoticeSheet key={props.policyId} {...props} />;
}
