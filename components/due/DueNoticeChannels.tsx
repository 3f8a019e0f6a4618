import type { DueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { SHARED_LABELS } from '@/rules/due/due-text';
import { ActionButton, Notice, Txt } from '../kit';
import { ChannelRow } from '../messages/ChannelRow';

export function DueNoticeChannels({
  draft,
  disabled,
}: {
  draft: DueNoticeDraft;
  disabled?: boolean;
}) {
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
