import { useRef, useState } from 'react';
import { View } from 'react-native';
import { shareFile } from '@/device/file-sharing';
import { sharePdf } from '@/device/printing';
import { capturePng } from '@/device/view-capture';
import { useAction } from '@/hooks/useAction';
import type { DueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { noticePaper } from '@/rules/messages/due-notice-paper';
import { dueNoticeReport } from '@/services/messages/due-notice-document';
import { ActionButton, Notice, QuestionSheet, Txt } from '../kit';
import { DueNoticeCard } from '../messages/DueNoticeCard';

const fileName = ({ notice }: DueNoticeDraft) => `premium-due-${notice.policy.policyNo}`;

function CardSheet({ draft, onClose }: { draft: DueNoticeDraft; onClose(): void }) {
  const card = useRef<View>(null);
  const share = useAction(async () => {
    const picture = await capturePng(card.current!);
    await draft.sendFile('Image', () => shareFile(`${fileName(draft)}.png`, picture, 'image/png'));
    onClose();
  });
  return (
    <QuestionSheet
      title="Image card"
      onClose={onClose}
      footer={
        <>
          <Notice tone="bad" message={share.error} />
          <ActionButton
            icon="share-social-outline"
            label="Share image"
            isBusy={share.isBusy}
            onPress={share.run}
          />
        </>
      }>
      <View className="overflow-hidden rounded-2xl border border-line">
        <DueNoticeCard ref={card} paper={noticePaper(draft.worded)} />
      </View>
    </QuestionSheet>
  );
}

/** The quote as a PDF or as an image. */
export function DueNoticeFiles({ draft }: { draft: DueNoticeDraft }) {
  const [showsCard, setShowsCard] = useState(false);
  const pdf = useAction(() =>
    draft.sendFile('PDF', () =>
      sharePdf(fileName(draft), dueNoticeReport(noticePaper(draft.worded)))
    )
  );
  return (
    <>
      <View className="flex-row gap-2">
        <ActionButton
          className="grow"
          look="outlined"
          icon="document-text-outline"
          label="PDF"
          isBusy={pdf.isBusy}
          onPress={pdf.run}
        />
        <ActionButton
          className="shrink grow"
          look="outlined"
          icon="image-outline"
          label="Image card"
          onPress={() => setShowsCard(true)}
        />
      </View>
      {draft.isEdited && (
        <Txt kind="small" colour="muted">
          The PDF and the card show the policy’s own figures, without your edits.
        </Txt>
      )}
      <Notice tone="bad" message={pdf.error} />
      {showsCard && <CardSheet draft={draft} onClose={() => setShowsCard(false)} />}
    </>
  );
}
