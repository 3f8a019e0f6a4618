import type { QuoteDraft } from '@/hooks/useQuoteDraft';
import { SHARED_LABELS } from '@/utils/due-text';
import { ActionButton, Notice, Txt } from '../kit';
import { ChannelRow } from './ChannelRow';

export function QuoteChannels({ draft, disabled }: { draft: QuoteDraft; disabled?: boolean }) {
  return (
    <>
      <Notice
        tone="warn"
        message={draft.isOutdated && 'The quote has changed since you edited it.'}>
        <ActionButton look="plain" label="Use the new message" onPress={draft.dropEdit} />
      </Notice>
      {draft.sharedBy && (
        <Txt role="status" kind="label" colour="good" className="text-center">
          {SHARED_LABELS[draft.sharedBy]}
        </Txt>
      )}
      <ChannelRow
        message={draft.message}
        disabled={disabled || draft.isOutdated}
        beforeSend={draft.confirm}
        onShared={draft.record}
        onNeedPhone={() => draft.setAskingPhone(true)}
      />
    </>
  );
}
