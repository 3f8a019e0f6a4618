import { useRef, useState } from 'react';
import { View } from 'react-native';
import { shareFile } from '@/device/file-sharing';
import { sharePdf } from '@/device/printing';
import { capturePng } from '@/device/view-capture';
import { useAction } from '@/hooks/useAction';
import type { DueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { noticePaper } from '@/rules/messages/due-notice-paper';
import { dueNoticeReport } from '@/services/due/due-document-service';
import { ActionButton, Notice, SlideSheet, Txt } from '../kit';
import { DueNoticeCard } from '../messages/DueNoticeCard';

const fileName = ({ quote }: DueNoticeDraft) => `premium-due-${quote.policy.policyNo}`;

function CardSheet({ draft, onClose }: { draft: DueNoticeDraft; onClose(): void }) {
  const card = useRef<View>(null);
  const share = useAction(async () => {
    await draft.confirm();
    await shareFile(`${fileName(draft)}.png`, await capturePng(card.current!), 'image/png');
    onClose();
    await draft.record('Image');
  });
  return (
    <SlideSheet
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
    </SlideSheet>
  );
}

/** The quote as a PDF or as an image. */
export function DueNoticeFiles({ draft }: { draft: DueNoticeDraft }) {
  const [showsCard, setShowsCard] = useState(false);
  const pdf = useAction(async () => {
    await draft.confirm();
    await sharePdf(fileName(draft), dueNoticeReport(noticePaper(draft.worded)));
    await draft.record('PDF');
  });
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
